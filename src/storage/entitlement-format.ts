import { EntitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { defineFieldsFormat } from './stored-format';

export const ENTITLEMENT_FORMAT = defineFieldsFormat({
  key: 'entitlement',
  schema: EntitlementSchema,
  defaultValue: FREE_ENTITLEMENT,
});
