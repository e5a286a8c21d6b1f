import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PatternPreview } from '@/components/scene-view/pattern-preview';
import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import type { WorkoutPattern } from '@/domain/workout';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { LimitedFontScale } from '@/ui/text';

import { PatternTitle } from '../pattern/pattern-title';
import { type DrawablePattern, useDrawablePattern } from '../pattern/use-drawable-pattern';

const CASCADE = requireSiteswap('3');
const FREE_PRACTICE_PATTERN: DrawablePattern = {
  siteswap: CASCADE,
  settings: createDefaultSettings(CASCADE),
};

const MIN_PREVIEW_HEIGHT = 120;
/** The preview's fraction of the window height that remains after `OTHER_CONTENT_HEIGHT`. */
const PREVIEW_HEIGHT_RATIO = 0.6;
/** At 100% text size. */
const OTHER_CONTENT_HEIGHT = 380;

/** A flex height would change with the keyboard, and a resized 3D view remounts. */
function usePreviewHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const remainingHeight = height - OTHER_CONTENT_HEIGHT * fontScale;
  return Math.max(MIN_PREVIEW_HEIGHT, Math.round(remainingHeight * PREVIEW_HEIGHT_RATIO));
}

interface LivePatternCardProps {
  pattern: WorkoutPattern;
  isPlaying: boolean;
  onChoosePattern: () => void;
}

export function LivePatternCard({
  pattern,
  isPlaying,
  onChoosePattern,
}: LivePatternCardProps): ReactNode {
  const { siteswap, settings } = useDrawablePattern(pattern) ?? FREE_PRACTICE_PATTERN;
  const tracedSettings = useMemo(() => ({ ...settings, traceOn: true }), [settings]);
  const isLocked = useIsLocked(siteswap);
  const height = usePreviewHeight();
  const actionLabel = pattern.patternNotation === null ? 'Choose' : 'Change';

  return (
    <Card isPadded={false}>
      <PatternPreview
        siteswap={siteswap}
        settings={tracedSettings}
        isPlaying={isPlaying && !isLocked}
        style={{ height }}
      />
      <LimitedFontScale>
        <View style={styles.caption}>
          <PatternTitle pattern={pattern} style={styles.title} />
          <Button
            variant="text"
            size="small"
            label={actionLabel}
            accessibilityLabel={`${actionLabel} pattern`}
            onPress={onChoosePattern}
          />
        </View>
      </LimitedFontScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
