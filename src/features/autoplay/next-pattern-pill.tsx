import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatValue } from '@/domain/siteswap';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import type { AutoplayState } from './autoplay-run';

const MAX_FONT_SCALE = 1.3;

interface NextPatternPillProps {
  state: AutoplayState;
  /** Shown before the coming pattern when no header names it. */
  playingNotation: string | null;
}

/** Announces the coming pattern, and lights up as the change approaches. */
export function NextPatternPill({ state, playingNotation }: NextPatternPillProps): ReactNode {
  const styles = useStyles();
  const { nextEntry, isSearching, transition } = state;
  const nextText = nextEntry?.siteswap.notation ?? (isSearching ? 'Searching…' : 'No other result');
  const viaText = transition?.throwValues.map(formatValue).join(' ');
  return (
    <View
      accessible
      aria-label={`Up next: ${nextText}`}
      style={[styles.pill, transition && styles.activePill]}
    >
      {playingNotation !== null && (
        <>
          <LabeledNotation label="Now" text={playingNotation} color="textPrimary" />
          <Icon icon={ArrowRight} color="textSecondary" size={16} />
        </>
      )}
      <LabeledNotation
        label={viaText ? `Next, via ${viaText}` : 'Up next'}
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
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={useStyles().column}>
      <Text variant="micro" color="textSecondary" {...textProps}>
        {label}
      </Text>
      <Text variant="figure" color={color} {...textProps}>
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
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  activePill: { borderColor: colors.accentText },
  column: { flexShrink: 1 },
}));
