import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/text';
import { usePersonalBest } from '@/state/use-personal-best';
import { STAGE_COLORS } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const MAX_TIP_WIDTH = 440;

interface PatternNotesProps {
  notation: string;
  handStyle: string;
  tip: string | undefined;
  isTipInitiallyOpen: boolean;
}

/** The tip of a library trick and the personal best, each only when there is one. */
export function PatternNotes({
  notation,
  handStyle,
  tip,
  isTipInitiallyOpen,
}: PatternNotesProps): ReactNode {
  const bestCatchCount = usePersonalBest(notation, handStyle);
  const [isTipOpen, setIsTipOpen] = useState(isTipInitiallyOpen);
  return (
    <>
      {tip !== undefined && isTipOpen && (
        <Touchable
          label={`Tip: ${tip}`}
          accessibilityHint="Hides the tip"
          onPress={() => setIsTipOpen(false)}
          style={styles.tip}
        >
          <Icon icon={Lightbulb} color="accentText" />
          <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.tipText}>
            {tip}
          </Text>
        </Touchable>
      )}
      <View style={[styles.row, bestCatchCount === null && styles.overlappingRow]}>
        {tip !== undefined && !isTipOpen && (
          <IconButton
            variant="plain"
            icon={Lightbulb}
            color="textSecondary"
            label="Show tip"
            onPress={() => setIsTipOpen(true)}
          />
        )}
        {bestCatchCount !== null && (
          <View
            accessible
            aria-label={`Personal best: ${formatCatches(bestCatchCount)}`}
            style={styles.best}
          >
            <Icon icon={Trophy} color="accentText" size={16} />
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatCatches(bestCatchCount)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

function formatCatches(catchCount: number): string {
  return formatCount(catchCount, 'catch', 'catches');
}

const styles = StyleSheet.create({
  tip: {
    maxWidth: MAX_TIP_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: STAGE_COLORS.control,
  },
  tipText: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  // No throw reaches the corner, so the tip button alone takes no height from the pattern.
  overlappingRow: { height: MIN_TOUCH_SIZE, marginBottom: -MIN_TOUCH_SIZE },
  best: {
    marginLeft: 'auto',
    marginTop: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
});
