import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { TextRange } from '@/domain/siteswap';
import type { TextVariant } from '@/theme/typography';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { splitMarkedText } from './marked-text';

/** Android reads `'transparent'`, which is 0, as an unset color and draws the text in black. */
const INVISIBLE_COLOR = '#00000001';
const MARK_ALPHA_HEX = '47';

interface ErrorUnderlayProps {
  text: string;
  errorRanges: readonly TextRange[];
  variant: TextVariant;
  maxLineCount?: number;
  style: StyleProp<TextStyle>;
}

/** An invisible copy of `text` in which `errorRanges` are highlighted. */
export function ErrorUnderlay({
  text,
  errorRanges,
  variant,
  maxLineCount,
  style,
}: ErrorUnderlayProps): ReactNode {
  const styles = useStyles();
  // The space gives empty text the height of one line.
  const segments = splitMarkedText(text || ' ', errorRanges);
  return (
    <Text
      aria-hidden
      variant={variant}
      numberOfLines={maxLineCount}
      textBreakStrategy="simple"
      style={[style, styles.invisible]}
    >
      {segments.map((segment, index) =>
        segment.isMarked ? (
          <Text
            key={index}
            testID="marked-text"
            variant={variant}
            style={[styles.invisible, styles.mark]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  invisible: { color: INVISIBLE_COLOR },
  mark: {
    backgroundColor: `${colors.error}${MARK_ALPHA_HEX}`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.error,
  },
}));
