import { ErrorCode } from 'expo-iap';
import * as v from 'valibot';

import { PurchaseError, type PurchaseErrorCode } from '@/services/purchase';

/** Rejections are `Error` objects and listener events are plain objects; both carry `code`. */
const StoreErrorSchema = v.object({ code: v.enum(ErrorCode) });

const PURCHASE_ERROR_CODES: Partial<Record<ErrorCode, PurchaseErrorCode>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.NetworkError]: 'network',
  [ErrorCode.QueryProduct]: 'network',
  [ErrorCode.ServiceDisconnected]: 'network',
  [ErrorCode.ServiceError]: 'network',
  [ErrorCode.ServiceTimeout]: 'network',
  [ErrorCode.SyncError]: 'network',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.InitConnection]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
};

export function getStoreErrorCode(error: unknown): ErrorCode {
  return v.is(StoreErrorSchema, error) ? error.code : ErrorCode.Unknown;
}

export function convertStoreError(error: unknown): PurchaseError {
  if (error instanceof PurchaseError) return error;
  return new PurchaseError(PURCHASE_ERROR_CODES[getStoreErrorCode(error)] ?? 'failed', error);
}
