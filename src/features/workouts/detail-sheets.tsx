import type { ReactNode } from 'react';

import {
  MAX_BEST_RUN_CATCHES,
  MAX_NOTES_LENGTH,
  type WorkoutDetails,
  type WorkoutPattern,
} from '@/domain/workout';
import { usePersonalBest } from '@/state/workouts/use-personal-best';
import { Sheet } from '@/ui/sheet';

import { CountEntrySheet } from './count-entry-sheet';
import { PatternChoice } from './pattern-choice';
import { TextEntrySheet } from '@/ui/text-entry-sheet';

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
        <PatternChoice selectedPattern={details} onSelect={selectPattern} />
      </Sheet>
      <CountEntrySheet
        isOpen={openDetail === 'bestRun'}
        title="Best run"
        message="The most catches you made without a drop."
        label="Catches"
        hint={personalBest === null ? undefined : `Personal best: ${personalBest}`}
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
          hint: `${text.length} of ${MAX_NOTES_LENGTH}`,
          maxLength: MAX_NOTES_LENGTH,
          multiline: true,
        })}
        // An input method's uncommitted text can exceed `maxLength` on iOS.
        onCommit={(text) => onChange({ notes: text.trim().slice(0, MAX_NOTES_LENGTH) })}
        onClose={onClose}
      />
    </>
  );
}
