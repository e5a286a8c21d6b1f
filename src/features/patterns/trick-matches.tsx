import { memo, type ReactNode } from 'react';

import { TrickList } from '@/components/library/trick-list';
import type { Trick } from '@/domain/library';
import { formatCount } from '@/domain/text';
import { Text } from '@/ui/text';

export const TrickMatches = memo(function TrickMatches({
  tricks,
}: {
  tricks: readonly Trick[];
}): ReactNode {
  if (tricks.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary">
        {formatCount(tricks.length, 'matching trick')}
      </Text>
      <TrickList tricks={tricks} />
    </>
  );
});
