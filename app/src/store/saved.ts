import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import type { z } from 'zod';

interface SavedFormat {
  /** Names the fields that are saved, and checks them when they are read. */
  schema: z.ZodObject;
  /** Steps by the version that they lead to. The first format is version 1. */
  migrations?: MigrationManifest;
}

/** Saves a slice under its own key, so that damage to one costs only that one. */
export const savedAs = <Slice>(
  key: string,
  reducer: Reducer<Slice>,
  { schema, migrations = {} }: SavedFormat
): Reducer<Slice> => {
  const upgrade = createMigrate(migrations);
  return persistReducer<Slice>(
    {
      key,
      storage: AsyncStorage,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      whitelist: Object.keys(schema.shape),
      // After a timeout the library would start empty and overwrite what a slow disk still holds.
      timeout: 0,
      migrate: async (stored, version) =>
        schema.safeParse(await upgrade(stored, version)).data as PersistedState,
    },
    reducer
  ) as unknown as Reducer<Slice>;
};

/** What is saved now, which in a browser may be another tab's work. Undefined when it is missing or damaged. */
export const readSaved = <Schema extends z.ZodObject>(
  key: string,
  schema: Schema
): Promise<z.infer<Schema> | undefined> =>
  getStoredState({ key, storage: AsyncStorage }).then(
    (stored) => schema.safeParse(stored).data,
    () => undefined
  );
