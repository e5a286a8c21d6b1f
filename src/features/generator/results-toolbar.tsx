import { router, useFocusEffect } from 'expo-router';
import Dices from 'lucide-react-native/icons/dices';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import type { GeneratorQuery, ResultCount } from '@/domain/generator';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

import { describeResultCount } from './generator-text';

/** With less width for the count, the buttons wrap below it. */
const MIN_COUNT_WIDTH = 110;

/** The live number of results of `query`, and the actions that need no list. */
export function ResultsToolbar({ query }: { query: GeneratorQuery }): ReactNode {
  const { generator, toasts, unlock } = useStores();
  const openPattern = useOpenPattern();
  const countStore = generator.getResultCountStore(query);
  const resultCount = useStore(countStore);
  const { count, isComplete } = resultCount;
  useFocusEffect(countStore.startCounting);

  async function openRandomPattern(): Promise<void> {
    const notation = countStore.drawNotation();
    if (!notation || !(await unlock.requestAccess(query))) return;
    if ((await openPattern({ notation })) && !isComplete) {
      toasts.showToast({
        message: `Picked from the ${formatCount(count, 'pattern')} found so far`,
        tone: 'info',
      });
    }
  }

  async function openAutoplay(): Promise<void> {
    if (await unlock.requestAccess(query)) router.navigate('/autoplay');
  }

  if (isComplete && count === 0) return null;

  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: count === 0,
    style: styles.button,
  } as const;
  return (
    <View style={styles.toolbar}>
      <ResultCountLabel resultCount={resultCount} />
      <View style={styles.buttons}>
        <Button label="Random" icon={Dices} onPress={openRandomPattern} {...buttonProps} />
        <Button label="Autoplay" icon={Play} onPress={openAutoplay} {...buttonProps} />
      </View>
    </View>
  );
}

function ResultCountLabel({ resultCount }: { resultCount: ResultCount }): ReactNode {
  const { title, caption } = describeResultCount(resultCount);
  return (
    <View style={styles.count}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View style={styles.countDetails}>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        {!resultCount.isComplete && (
          <View style={styles.progress}>
            <ProgressBar label="Counting patterns" progress={resultCount.progress} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  // The count takes the spare width of a shared line; the buttons fill a line of their own.
  count: { minWidth: MIN_COUNT_WIDTH, flexGrow: 100 },
  countDetails: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, paddingVertical: SPACING.xs },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
