import {
  type GearFields,
  gearFieldsSchema,
  LARGEST_SIZE,
  LONGEST_LABEL,
} from '@livewind/core';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';

import { sizeNumberText } from '@utils/gearText';

/** The form's values, with the size as it was typed. */
export type GearDraft = Omit<GearFields, 'size'> & { size: string };

export const usualUnitOf = (kind: GearFields['kind']): GearFields['unit'] =>
  kind === 'board' ? 'L' : 'm2';

export const draftOf = (item: GearFields | undefined): GearDraft => ({
  kind: item?.kind ?? 'kite',
  size: item ? sizeNumberText(item.size) : '',
  unit: item?.unit ?? usualUnitOf('kite'),
  label: item?.label ?? '',
});

/** The server's own rules, in the rider's language. */
export const faultsOf = (draft: GearDraft): FormikErrors<GearDraft> => {
  const issues = gearFieldsSchema.safeParse(draft).error?.issues ?? [];
  const wrong = issues.map(({ path }) => path[0]);
  return {
    ...(wrong.includes('size') && {
      size: t('gear:badSize', { most: LARGEST_SIZE }),
    }),
    ...(wrong.includes('label') && {
      label: t('gear:badLabel', { most: LONGEST_LABEL }),
    }),
  };
};
