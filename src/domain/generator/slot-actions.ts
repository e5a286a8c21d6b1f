import {
  formatNotation,
  formatSlot,
  type Rhythm,
  type Slot,
  type SlotSequence,
  type Throw,
} from '@/domain/siteswap';

import { type GeneratorQuery, listAllowedThrows } from './query';

export const HOLD_VALUE = 2;

/** What a hand can do in one slot: nothing (a 0), one throw, or a multiplex. */
export interface SlotAction {
  /** Index in the ascending order of actions. */
  readonly rank: number;
  readonly text: string;
  /** In descending order. Equal throws are the same object. */
  readonly throws: Slot;
  readonly valueSum: number;
}

/** Returns every action that `query` allows, in ascending order. */
export function listSlotActions(query: GeneratorQuery): SlotAction[] {
  const allowedValues = listAllowedThrows(query);
  const singleThrows = allowedValues
    .filter((value) => value > 0)
    .flatMap((value) => listThrowVariants(query.rhythm, value));
  return listMultisets(singleThrows, query.maxMultiplexSize)
    .filter((throws) => throws.length > 0 || allowedValues.includes(0))
    .map((throws, rank) => ({
      rank,
      text: formatSlot(throws),
      throws,
      valueSum: throws.reduce((sum, { value }) => sum + value, 0),
    }));
}

export function createSlotSequence(rhythm: Rhythm, actions: readonly SlotAction[]): SlotSequence {
  return { rhythm, slots: actions.map((action) => action.throws) };
}

/** Equals `formatNotation`, but reuses the text of `actions` unless the notation may end in `*`. */
export function formatSyncActions(actions: readonly SlotAction[]): string {
  const mayBeMirrored = actions[actions.length / 2 - 2] === actions[actions.length - 1];
  if (mayBeMirrored) return formatNotation(createSlotSequence('sync', actions));
  let notation = '';
  for (let index = 0; index < actions.length; index += 2) {
    notation += `(${actions[index].text},${actions[index + 1].text})`;
  }
  return notation;
}

function listThrowVariants(rhythm: Rhythm, value: number): Throw[] {
  const plainThrow = { value, isCrossing: value % 2 === 1, isHold: value === HOLD_VALUE };
  if (rhythm === 'async') return [plainThrow];
  return [plainThrow, { value, isCrossing: true, isHold: false }];
}

/** Lists the multisets of up to `maxSize` ascending `items` in lexical order, each descending. */
function listMultisets<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const multisets: Item[][] = [];
  function extendMultiset(multiset: Item[], itemCount: number): void {
    multisets.push(multiset);
    if (multiset.length === maxSize) return;
    for (let index = 0; index < itemCount; index++) {
      extendMultiset([...multiset, items[index]], index + 1);
    }
  }
  extendMultiset([], items.length);
  return multisets;
}
