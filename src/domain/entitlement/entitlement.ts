import * as v from 'valibot';

/** How long the store must keep omitting a purchase before the omission counts as a refund. */
const ABSENCE_CONFIRMATION_MS = 24 * 60 * 60 * 1000;

const NullableTimestampSchema = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

export const EntitlementSchema = v.object({
  pro: v.boolean(),
  purchasedAt: NullableTimestampSchema,
  lastVerifiedAt: NullableTimestampSchema,
  /** When the store first reported a cached purchase as `absent`. */
  absentSince: NullableTimestampSchema,
});

export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  purchasedAt: null,
  lastVerifiedAt: null,
  absentSince: null,
};

/** What the platform store reports about the Pro product. */
export type Ownership =
  | { readonly status: 'owned'; readonly purchasedAt: string }
  /** The payment awaits approval or settlement. */
  | { readonly status: 'pending' }
  /** The store recorded a refund. */
  | { readonly status: 'revoked' }
  /** A reachable store lists no purchase, which is how Google Play reports a refund. */
  | { readonly status: 'absent' }
  /** No purchase is listed, but the list may have come from an unpopulated offline cache. */
  | { readonly status: 'unknown' };

/** Returns the entitlement after a store report. A single empty report never removes Pro. */
export function applyOwnership(
  entitlement: Entitlement,
  ownership: Ownership,
  now: Date,
): Entitlement {
  const verifiedFreeEntitlement = { ...FREE_ENTITLEMENT, lastVerifiedAt: now.toISOString() };
  switch (ownership.status) {
    case 'owned':
      return { ...verifiedFreeEntitlement, pro: true, purchasedAt: ownership.purchasedAt };
    case 'revoked':
      return verifiedFreeEntitlement;
    case 'absent': {
      const absentSince = entitlement.absentSince ?? now.toISOString();
      const isConfirmed = now.getTime() - Date.parse(absentSince) >= ABSENCE_CONFIRMATION_MS;
      return entitlement.pro && !isConfirmed
        ? { ...entitlement, absentSince }
        : verifiedFreeEntitlement;
    }
    case 'pending':
    case 'unknown':
      return entitlement;
  }
}
