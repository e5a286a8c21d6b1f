import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { getNotationVariant } from '@/components/pattern-text';
import { getPatternTitle } from '@/components/workout/workout-text';
import type { WorkoutPattern } from '@/domain/workout';
import { Text } from '@/ui/text';

interface PatternTitleProps {
  pattern: WorkoutPattern;
  style?: StyleProp<TextStyle>;
}

/** The pattern's name on one line or, without a name, its notation. */
export function PatternTitle({ pattern, style }: PatternTitleProps): ReactNode {
  const title = getPatternTitle(pattern);
  const variant = title === pattern.patternNotation ? getNotationVariant(title) : 'bodyStrong';
  return (
    <Text variant={variant} numberOfLines={1} style={style}>
      {title}
    </Text>
  );
}
