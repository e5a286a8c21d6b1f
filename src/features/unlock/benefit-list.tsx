import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Heart from 'lucide-react-native/icons/heart';
import Orbit from 'lucide-react-native/icons/orbit';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FREE_LIMITS, LIMIT_NAMES, type LimitName } from '@/domain/entitlement';
import { SPACING } from '@/theme/metrics';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';

const ICON_SIZES = { compact: 24, regular: 36 };
/** At 100% text size. A sheet that has room for two such columns shows two. */
const MIN_COLUMN_WIDTH = 260;

const BENEFITS: Record<LimitName, { icon: LucideIcon; label: string }> = {
  objectCount: { icon: Orbit, label: `More than ${FREE_LIMITS.objectCount} objects` },
  maxThrow: { icon: ArrowUpToLine, label: `Throws above ${FREE_LIMITS.maxThrow}` },
  favoriteCount: { icon: Heart, label: 'Unlimited favourites' },
  arHeightMeters: { icon: Scan, label: 'Full-size AR juggler' },
  visibleWorkoutCount: { icon: Timer, label: 'Your whole workout history' },
};

interface BenefitListProps {
  highlightedName?: LimitName;
  isCompact: boolean;
}

export function BenefitList({ highlightedName, isCompact }: BenefitListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const iconSize = ICON_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <View style={styles.list}>
      {LIMIT_NAMES.map((name) => {
        const { icon, label } = BENEFITS[name];
        const isHighlighted = name === highlightedName;
        return (
          <View key={name} style={[styles.row, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
            <IconTile icon={icon} size={iconSize} isHighlighted={isHighlighted} />
            <Text variant={isHighlighted ? 'bodyStrong' : 'body'} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.xs },
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
