import type { ReactNode } from 'react';

import { formatInteger } from '@/domain/text';
import { TextEntrySheet } from '@/ui/text-entry-sheet';

import { parseCount } from './parse-count';

interface CountEntrySheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  label: string;
  hint?: string;
  /** `null` is an empty field. */
  count: number | null;
  maxCount: number;
  onChange: (count: number | null) => void;
  onClose: () => void;
}

export function CountEntrySheet({
  label,
  hint,
  count,
  maxCount,
  onChange,
  ...sheetProps
}: CountEntrySheetProps): ReactNode {
  const rangeMessage = `Enter a whole number from 1 to ${formatInteger(maxCount)}.`;

  function commitText(text: string): void {
    const result = parseCount(text, maxCount);
    if (result.ok) onChange(result.count);
  }

  return (
    <TextEntrySheet
      {...sheetProps}
      initialText={String(count ?? '')}
      getFieldProps={(text) => ({
        label,
        hint,
        inputMode: 'numeric',
        errorMessage: parseCount(text, maxCount).ok ? undefined : rangeMessage,
      })}
      onCommit={commitText}
    />
  );
}
