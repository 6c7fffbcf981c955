import { z } from 'zod';

import { instantSchema } from './wind';

export const GEAR_KINDS = ['kite', 'sail', 'wing', 'board', 'other'] as const;
export const GEAR_UNITS = ['m2', 'cm', 'L'] as const;
export const LARGEST_SIZE = 300;
export const LONGEST_LABEL = 30;

/** In lower case, as one item must not have two spellings. */
const gearIdSchema = z.uuid().toLowerCase();

const SIZE_RULE = `must be greater than 0 and at most ${LARGEST_SIZE}`;

/** "9,5" and " 9.5 " are both 9.5. Anything but a plain decimal is left as it is, to be refused. */
const typedNumber = (typed: unknown): unknown =>
  typeof typed === 'string' && /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(typed)
    ? Number(typed.replace(',', '.'))
    : typed;

const sizeSchema = z
  .number(SIZE_RULE)
  .positive(SIZE_RULE)
  .max(LARGEST_SIZE, SIZE_RULE);

/** What a rider fills in, for the form and the server alike. */
export const gearFieldsSchema = z.object({
  kind: z.enum(GEAR_KINDS),
  size: z.preprocess(typedNumber, sizeSchema),
  unit: z.enum(GEAR_UNITS),
  label: z
    .string()
    .overwrite((label) => label.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .refine(
      (label) => [...label].length <= LONGEST_LABEL,
      `must be at most ${LONGEST_LABEL} characters`
    )
    .meta({ maxLength: LONGEST_LABEL })
    .default(''),
});
export type GearFields = z.infer<typeof gearFieldsSchema>;

const versionSchema = z.object({ id: gearIdSchema, updatedAt: instantSchema });

export const gearEditSchema = versionSchema.extend(gearFieldsSchema.shape);
export const gearRemovalSchema = versionSchema;

const storedVersion = { id: z.uuid(), updatedAt: instantSchema };

export const activeGearSchema = z.object({
  ...storedVersion,
  kind: z.enum(GEAR_KINDS),
  size: sizeSchema,
  unit: z.enum(GEAR_UNITS),
  label: z.string(),
  deleted: z.literal(false),
});
export type ActiveGear = z.infer<typeof activeGearSchema>;

const tombstoneSchema = z.object({
  ...storedVersion,
  deleted: z.literal(true),
});

/** One version of an item: what it says, or that it was deleted. */
export const gearVersionSchema = z.discriminatedUnion('deleted', [
  activeGearSchema,
  tombstoneSchema,
]);
export type GearVersion = z.infer<typeof gearVersionSchema>;

const owner = { userId: z.string() };

export const gearAnswerSchema = z.object({
  items: z
    .array(
      z.discriminatedUnion('deleted', [
        activeGearSchema.extend(owner),
        tombstoneSchema.extend(owner),
      ])
    )
    .describe('Tombstones included'),
});
export type GearAnswer = z.infer<typeof gearAnswerSchema>;
