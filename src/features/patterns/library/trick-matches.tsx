import { memo, type ReactNode } from 'react';

import type { Trick } from '@/domain/library';
import { formatCount } from '@/domain/text';
import { Text } from '@/ui/text';

import { TrickList } from './trick-list';

/** Bounds the cost of a keystroke: `b` matches every trick, and each row simulates a thumbnail. */
const MAX_ROW_COUNT = 12;

interface TrickMatchesProps {
  /** The best match first. */
  tricks: readonly Trick[];
}

export const TrickMatches = memo(function TrickMatches({ tricks }: TrickMatchesProps): ReactNode {
  if (tricks.length === 0) return null;
  const countText = formatCount(tricks.length, 'matching trick');
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary">
        {tricks.length > MAX_ROW_COUNT ? `First ${MAX_ROW_COUNT} of ${countText}` : countText}
      </Text>
      <TrickList tricks={tricks.slice(0, MAX_ROW_COUNT)} />
    </>
  );
});
