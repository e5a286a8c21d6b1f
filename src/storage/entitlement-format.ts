import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { defineFieldsFormat } from './stored-format';

export const ENTITLEMENT_FORMAT = defineFieldsFormat({
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: FREE_ENTITLEMENT,
});
