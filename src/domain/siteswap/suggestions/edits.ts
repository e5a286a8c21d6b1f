import { MAX_THROW_VALUE } from '../limits';
import { formatCanonicalNotation, removeRepetitions } from '../rotation';
import { createThrow, getSlotOffset, getThrow, isThrowable, isVanilla } from '../slots';
import type { SlotSequence, Throw, ThrowPosition } from '../types';
import { findImbalance, isCollisionFree } from './collisions';

const MAX_REPLACED_THROW_COUNT = 3;
/** The cost of inserting or deleting a throw, where changing a value by 1 costs 1. */
const LENGTH_CHANGE_COST = 1.5;
/** Longer patterns get no insertions or deletions, and fewer of their edits are ranked. */
const MAX_SHORT_PERIOD = 10;
const RANKED_EDIT_COUNTS = { short: 16, long: 2 };

interface Replacement {
  readonly position: ThrowPosition;
  readonly newThrow: Throw;
  readonly cost: number;
}

interface Edit {
  readonly sequence: SlotSequence;
  readonly cost: number;
}

/** Returns the notations of collision-free edits of `sequence`, the smallest first. */
export function listEdits(
  sequence: SlotSequence,
  { hasIntegerAverage }: { hasIntegerAverage: boolean },
): string[] {
  const period = sequence.slots.length;
  if (period > MAX_SHORT_PERIOD) {
    return rankEdits(listValueEdits(sequence, RANKED_EDIT_COUNTS.long), period);
  }
  // An integer average suggests that the number of throws is correct.
  const lengthEdits = isVanilla(sequence) && !hasIntegerAverage ? listLengthEdits(sequence) : [];
  return rankEdits([...listValueEdits(sequence, RANKED_EDIT_COUNTS.short), ...lengthEdits], period);
}

/** Among equally small edits, prefers the typed period and then the fewest 0s and 2s. */
function rankEdits(edits: readonly Edit[], typedPeriod: number): string[] {
  return edits
    .map(({ sequence, cost }) => ({
      cost,
      periodChange: Math.abs(removeRepetitions(sequence).slots.length - typedPeriod),
      idleCount: sequence.slots.flat().filter(({ value, isHold }) => value === 0 || isHold).length,
      notation: formatCanonicalNotation(sequence),
    }))
    .sort(
      (first, second) =>
        first.cost - second.cost ||
        first.periodChange - second.periodChange ||
        first.idleCount - second.idleCount ||
        Number(first.notation > second.notation) - Number(first.notation < second.notation),
    )
    .map(({ notation }) => notation);
}

/** Sends one throw of each collision to a slot that lacks a landing. */
function listValueEdits(sequence: SlotSequence, maxEditCount: number): Edit[] {
  const { collisions, vacancies } = findImbalance(sequence);
  if (collisions.length > MAX_REPLACED_THROW_COUNT) return [];
  // Several collisions have many combinations even with only the nearest value for each throw.
  const valueCount = collisions.length === 1 ? 2 : 1;
  const options = collisions.map((positions) =>
    vacancies.map((vacancy) =>
      positions.flatMap((position) =>
        listReplacements(sequence, position, vacancy).slice(0, valueCount),
      ),
    ),
  );
  return combineReplacements(options, [], [])
    .map((replacements) => ({
      replacements,
      cost: replacements.reduce((sum, { cost }) => sum + cost, 0),
    }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, maxEditCount)
    .map(({ replacements, cost }) => ({
      sequence: applyReplacements(sequence, replacements),
      cost,
    }));
}

/** Returns the throws from `position` that land in `landingIndex`, the nearest value first. */
function listReplacements(
  sequence: SlotSequence,
  position: ThrowPosition,
  landingIndex: number,
): Replacement[] {
  const { rhythm, slots } = sequence;
  const { slotIndex } = position;
  const typedOffset = getSlotOffset(rhythm, slotIndex, getThrow(sequence, position));
  const replacements: Replacement[] = [];
  const minOffset = (landingIndex - slotIndex + slots.length) % slots.length;
  for (let offset = minOffset; offset <= MAX_THROW_VALUE; offset += slots.length) {
    const newThrow = createThrow(rhythm, slotIndex, offset);
    if (isThrowable(newThrow)) {
      replacements.push({ position, newThrow, cost: Math.abs(offset - typedOffset) });
    }
  }
  return replacements.sort((first, second) => first.cost - second.cost);
}

/**
 * Completes `chosen` in every way that uses each vacancy and each throw once.
 * `options[collisionIndex][vacancyIndex]` resolve that collision by filling that vacancy.
 */
function combineReplacements(
  options: readonly Replacement[][][],
  chosen: Replacement[],
  usedVacancyIndices: number[],
): Replacement[][] {
  if (chosen.length === options.length) return [chosen];
  return options[chosen.length].flatMap((replacements, vacancyIndex) => {
    if (usedVacancyIndices.includes(vacancyIndex)) return [];
    return replacements
      .filter(({ position }) => chosen.every((replacement) => replacement.position !== position))
      .flatMap((replacement) =>
        combineReplacements(
          options,
          chosen.concat(replacement),
          usedVacancyIndices.concat(vacancyIndex),
        ),
      );
  });
}

function applyReplacements(
  { rhythm, slots }: SlotSequence,
  replacements: Replacement[],
): SlotSequence {
  const editedSlots = slots.slice();
  for (const { position, newThrow } of replacements) {
    editedSlots[position.slotIndex] = editedSlots[position.slotIndex].map(
      (slotThrow, throwIndex) => (throwIndex === position.throwIndex ? newThrow : slotThrow),
    );
  }
  return { rhythm, slots: editedSlots };
}

/** Deletes one throw, or inserts one that is no higher than those typed. */
function listLengthEdits({ rhythm, slots }: SlotSequence): Edit[] {
  const maxValue = Math.max(...slots.map(([{ value }]) => value));
  const candidates: SlotSequence[] = [];
  for (let index = 0; index < slots.length; index++) {
    const head = slots.slice(0, index);
    const tail = slots.slice(index);
    candidates.push({ rhythm, slots: head.concat(tail.slice(1)) });
    for (let value = 0; value <= maxValue; value++) {
      candidates.push({ rhythm, slots: head.concat([[createThrow(rhythm, index, value)]], tail) });
    }
  }
  return candidates
    .filter(isCollisionFree)
    .map((sequence) => ({ sequence, cost: LENGTH_CHANGE_COST }));
}
