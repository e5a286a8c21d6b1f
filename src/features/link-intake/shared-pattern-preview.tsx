import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLimit } from '@/components/purchase/limit-text';
import { PatternPreview } from '@/components/scene-view/pattern-preview';
import { findExceededLimit } from '@/domain/entitlement';
import { getCustomName } from '@/domain/favorites';
import type { OmittedKey, SharedPattern } from '@/domain/sharing';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsPro } from '@/state/purchase/use-is-pro';
import { SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { Card, Divider } from '@/ui/card';
import { ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { IntakeActions } from './intake-actions';
import { describeOmittedKeys } from './link-text';
import { SettingsSummary } from './settings-summary';

interface SharedPatternPreviewProps {
  pattern: SharedPattern;
  omittedKeys: readonly OmittedKey[];
}

export function SharedPatternPreview({
  pattern,
  omittedKeys,
}: SharedPatternPreviewProps): ReactNode {
  const siteswap = useMemo(() => requireSiteswap(pattern.notation), [pattern.notation]);
  const exceededLimit = findExceededLimit(siteswap, useIsPro());
  const isLocked = exceededLimit !== null;
  const customName = getCustomName(pattern);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isLocked && (
          <Banner icon={Lock} title="Needs Pro to animate" message={describeLimit(exceededLimit)} />
        )}
        {omittedKeys.length > 0 && (
          <Banner
            icon={Info}
            title="Not quite as in Juggling Lab"
            message={describeOmittedKeys(omittedKeys)}
          />
        )}
        <Card isPadded={false} style={styles.card}>
          <PatternPreview
            siteswap={siteswap}
            settings={pattern.settings}
            isPlaying={!isLocked}
            style={styles.preview}
          />
          <View style={styles.section}>
            <Text role="heading" variant="title">
              {customName ?? pattern.notation}
            </Text>
            {customName !== null && <Text color="textSecondary">Siteswap {pattern.notation}</Text>}
          </View>
          <Divider />
          <View style={styles.section}>
            <SettingsSummary pattern={pattern} />
          </View>
        </Card>
      </ScreenScrollView>
      <IntakeActions pattern={pattern} isLocked={isLocked} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  card: { flexGrow: 1 },
  preview: { flexGrow: 1, minHeight: 160 },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
