import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { listPracticeSteps, type Siteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';
import { RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { MAX_PANEL_FONT_SCALE } from './panel-layout';
import { PatternThumbnail } from '../pattern-thumbnail';

const THUMBNAIL_SIZE = 44;
const MIN_STEP_WIDTH = 80;
/** Leaves part of the next step in view, which shows that the row scrolls. */
const MAX_LABEL_WIDTH = 200;

interface PracticeStepsProps {
  target: Siteswap;
  playingNotation: string;
  onSelect: (notation: string) => void;
}

export function PracticeSteps({
  target,
  playingNotation,
  onSelect,
}: PracticeStepsProps): ReactNode {
  const styles = useStyles();
  const steps = useMemo(() => listPracticeSteps(target), [target]);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Practice steps"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.steps}
    >
      {steps.map(({ notation, objectCount }, index) => {
        const isPlaying = notation === playingNotation;
        const objectCountText = formatCount(objectCount, 'object');
        return (
          <Touchable
            key={notation}
            role="radio"
            label={`Step ${index + 1}: ${notation}, ${objectCountText}`}
            aria-checked={isPlaying}
            onPress={() => onSelect(notation)}
            style={[styles.step, isPlaying && styles.playingStep]}
          >
            <PatternThumbnail notation={notation} size={THUMBNAIL_SIZE} />
            <View style={styles.labels}>
              <Text
                variant="figure"
                color={isPlaying ? 'accentText' : 'textPrimary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
              >
                {notation}
              </Text>
              <Text
                variant="micro"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
              >
                {objectCountText}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Extends over the panel's padding, so that steps scroll out at its edge.
  scrollView: { marginHorizontal: -SPACING.lg },
  steps: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  step: {
    flexGrow: 1,
    minWidth: MIN_STEP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  playingStep: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
  labels: { maxWidth: MAX_LABEL_WIDTH },
}));
