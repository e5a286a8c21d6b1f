import * as v from 'valibot';

import { PatternSettingsSchema } from '@/domain/simulation';

import { defineFieldsFormat } from './stored-format';

/** The settings that a pattern starts with when it has none of its own. */
export const PreferencesSchema = v.pick(PatternSettingsSchema, [
  'objectType',
  'soundOn',
  'hapticOn',
]);

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const PREFERENCES_FORMAT = defineFieldsFormat({
  key: 'preferences',
  schema: PreferencesSchema,
  defaultValue: { objectType: 'ball', soundOn: false, hapticOn: false },
});
