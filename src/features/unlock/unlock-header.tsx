import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLimit } from '@/components/purchase/limit-text';
import type { ExceededLimit } from '@/domain/entitlement';
import { SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

import { ProPatternsIllustration } from './pro-patterns-illustration';

const ILLUSTRATION_HEIGHTS = { compact: 56, regular: 92 };

interface UnlockHeaderProps {
  limit: ExceededLimit | null;
  isCompact: boolean;
  onClose: () => void;
}

export function UnlockHeader({ limit, isCompact, onClose }: UnlockHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ProPatternsIllustration height={ILLUSTRATION_HEIGHTS[isCompact ? 'compact' : 'regular']} />
      <View style={[styles.titleRow, !isCompact && styles.spacedTitleRow]}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          Unlock all features
        </Text>
        <Badge label="Pro" />
      </View>
      <Text color="textSecondary" align="center">
        {limit ? describeLimit(limit) : 'Pro lifts every limit, for good.'}
      </Text>
      <IconButton
        icon={X}
        label="Not now"
        variant="plain"
        color="textSecondary"
        onPress={() => onClose()}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  spacedTitleRow: { marginTop: SPACING.md },
  closeButton: { position: 'absolute', top: 0, right: -SPACING.sm },
});
