import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatValue } from '@/domain/siteswap';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { type AutoplayState, getPlayingEntry } from './autoplay-state';

export const PILL_HEIGHT = 52;
const MAX_FONT_SCALE = 1.3;
/** The length of the longest vanilla result. Longer text is set smaller. */
const MAX_LARGE_TEXT_LENGTH = 8;

interface NextPatternPillProps {
  state: AutoplayState;
  /** True when no header names the playing pattern. */
  showsPlayingPattern: boolean;
}

/** Names the next pattern. It is highlighted once the transition to that pattern is planned. */
export function NextPatternPill({ state, showsPlayingPattern }: NextPatternPillProps): ReactNode {
  const styles = useStyles();
  const { nextEntry, isSearching, transition } = state;
  const nextText = nextEntry?.siteswap.notation ?? (isSearching ? 'Searching…' : 'No other result');
  const transitionText = transition?.throwValues.map(formatValue).join('');
  const nextLabel = transitionText ? `Throw ${transitionText}, then` : 'Up next';
  return (
    <View
      accessible
      aria-label={`${nextLabel}: ${nextText}`}
      style={[styles.pill, transition && styles.activePill]}
    >
      {showsPlayingPattern && (
        <LabeledNotation
          label="Now"
          text={getPlayingEntry(state).siteswap.notation}
          color="textPrimary"
        />
      )}
      <LabeledNotation
        label={nextLabel}
        text={nextText}
        color={transition ? 'accentText' : 'textPrimary'}
      />
    </View>
  );
}

interface LabeledNotationProps {
  label: string;
  text: string;
  color: ColorName;
}

function LabeledNotation({ label, text, color }: LabeledNotationProps): ReactNode {
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={useStyles().column}>
      <Text variant="caption" color="textSecondary" {...textProps}>
        {label}
      </Text>
      <Text
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'figure' : 'notation'}
        color={color}
        {...textProps}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 2 * PILL_HEIGHT,
    gap: SPACING.lg,
    minHeight: PILL_HEIGHT,
    // Centers the pill on the shorter buttons beside it.
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  activePill: { borderColor: colors.accentText },
  column: { flexShrink: 1 },
}));
