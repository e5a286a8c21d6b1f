import type { ReactNode } from 'react';

import { formatCatches } from '@/components/workout/workout-text';
import {
  MAX_BEST_RUN_CATCHES,
  MAX_NOTES_LENGTH,
  normalizeNotes,
  type WorkoutDetails,
  type WorkoutPattern,
} from '@/domain/workout';
import { usePersonalBest } from '@/state/workouts/use-personal-best';
import { Sheet } from '@/ui/sheet';
import { getLengthLimitProps, TextEntrySheet } from '@/ui/text-entry-sheet';

import { CountEntrySheet } from './count-entry-sheet';
import { PatternPicker } from '../pattern/pattern-picker';

export type DetailName = 'pattern' | 'bestRun' | 'notes';

interface DetailSheetsProps {
  openDetail: DetailName | null;
  details: WorkoutDetails;
  onChange: (changes: Partial<WorkoutDetails>) => void;
  onClose: () => void;
}

/** The editors of a workout's pattern, best run and notes. */
export function DetailSheets({
  openDetail,
  details,
  onChange,
  onClose,
}: DetailSheetsProps): ReactNode {
  const personalBest = usePersonalBest(details.patternNotation, details.handStyle);

  function selectPattern(pattern: WorkoutPattern): void {
    onChange(pattern);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={openDetail === 'pattern'} title="Choose a pattern" onClose={onClose}>
        <PatternPicker selectedPattern={details} onSelect={selectPattern} />
      </Sheet>
      <CountEntrySheet
        isOpen={openDetail === 'bestRun'}
        title="Best run"
        message="The most catches you made without a drop."
        label="Catches"
        hint={personalBest === null ? undefined : `Personal best: ${formatCatches(personalBest)}`}
        count={details.bestRunCatches}
        maxCount={MAX_BEST_RUN_CATCHES}
        onChange={(bestRunCatches) => onChange({ bestRunCatches })}
        onClose={onClose}
      />
      <TextEntrySheet
        isOpen={openDetail === 'notes'}
        title="Notes"
        initialText={details.notes}
        getFieldProps={(text) => ({
          label: 'How did it go?',
          multiline: true,
          ...getLengthLimitProps(text, MAX_NOTES_LENGTH),
        })}
        onCommit={(text) => onChange({ notes: normalizeNotes(text) })}
        onClose={onClose}
      />
    </>
  );
}
