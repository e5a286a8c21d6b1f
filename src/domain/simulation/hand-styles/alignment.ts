import { getSlotKey, getSlotsPerToken, requireSiteswap } from '@/domain/siteswap';
import type { Siteswap } from '@/domain/siteswap';

/** How one way of writing a pattern maps onto another, such as `342` onto `423`. */
export interface Alignment {
  /** The slot of the reference at which the pattern starts. */
  readonly slotOffset: number;
  /** Whether the two slots of each synchronous pair are exchanged. */
  readonly isMirrored: boolean;
}

/** Reference notations are constants of the source, so this cache is bounded. */
const referencesByNotation = new Map<string, Siteswap>();

/**
 * Returns the alignment when `siteswap` is a rotation, mirror image or repetition of
 * `referenceNotation`, which is not itself a repetition.
 */
export function findAlignment(
  siteswap: Siteswap,
  referenceNotation: string,
): Alignment | undefined {
  const reference = getReference(referenceNotation);
  if (siteswap.rhythm !== reference.rhythm || siteswap.period % reference.period !== 0) {
    return undefined;
  }
  return listAlignments(reference).find((alignment) =>
    siteswap.slots.every(
      (slot, index) =>
        getSlotKey(slot) === getSlotKey(getAlignedItem(reference.slots, index, alignment)),
    ),
  );
}

/** `referenceItems` has one item per slot of the reference, and repeats. */
export function getAlignedItem<Item>(
  referenceItems: readonly Item[],
  slotIndex: number,
  { slotOffset, isMirrored }: Alignment,
): Item {
  const otherHandIndex = slotIndex % 2 === 0 ? slotIndex + 1 : slotIndex - 1;
  const referenceIndex = slotOffset + (isMirrored ? otherHandIndex : slotIndex);
  return referenceItems[referenceIndex % referenceItems.length];
}

function getReference(notation: string): Siteswap {
  const reference = referencesByNotation.get(notation) ?? requireSiteswap(notation);
  referencesByNotation.set(notation, reference);
  return reference;
}

/** Lists every rotation, and then every mirrored rotation of a synchronous pattern. */
function listAlignments({ rhythm, tokens }: Siteswap): Alignment[] {
  const mirrorOptions = rhythm === 'sync' ? [false, true] : [false];
  return mirrorOptions.flatMap((isMirrored) =>
    tokens.map((_, tokenIndex) => ({
      slotOffset: tokenIndex * getSlotsPerToken(rhythm),
      isMirrored,
    })),
  );
}
