import { Redirect, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { StageScreen } from '@/components/stage/stage-screen';
import type { GeneratorQuery } from '@/domain/generator';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useStores } from '@/state/stores-context';
import { COLORS } from '@/theme/colors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

import { AutoplayPlayer } from './autoplay-player';
import { createQueryRun } from './query-run';

/** Limits counting to one slice a frame, which leaves the rest of the frame to the scene. */
const COUNTING_SLICE_DELAY_MS = 16;

/** Plays the results of the Generator's query. A link can open it, so it tests the free limits. */
export function AutoplayScreen(): ReactNode {
  const query = useStore(useStores().generator, ({ value }) => value.query);
  const isLocked = useIsLocked(query);
  return isLocked ? <Redirect href="/generator" /> : <AutoplaySession query={query} />;
}

/**
 * Returns the number of results, or `null` while it is unknown. Counting continues during a
 * shuffle, which draws only from the results counted so far.
 */
function useResultCount(query: GeneratorQuery): number | null {
  const { autoplayOptions, getResultCountStore } = useStores().generator;
  const countStore = getResultCountStore(query);
  const isShuffled = useStore(autoplayOptions, ({ value }) => value.isShuffled);
  useFocusEffect(
    useCallback(
      () => (isShuffled ? countStore.startCounting(COUNTING_SLICE_DELAY_MS) : undefined),
      [countStore, isShuffled],
    ),
  );
  return useStore(countStore, ({ count, isComplete }) => (isComplete ? count : null));
}

function AutoplaySession({ query }: { query: GeneratorQuery }): ReactNode {
  const stores = useStores();
  const [run] = useState(() => createQueryRun(query, stores));
  const { simulation, isSearching } = useStore(run);
  const resultCount = useResultCount(query);
  useEffect(() => run.startRun(), [run]);

  if (simulation) {
    return <AutoplayPlayer run={run} simulation={simulation} resultCount={resultCount} />;
  }
  if (!isSearching) return <Redirect href="/generator" />;
  return (
    <StageScreen>
      <EmptyState
        illustration={<ActivityIndicator size="large" color={COLORS.dark.accent} />}
        title="Searching…"
        message="Autoplay starts with the first result."
      >
        <Button label="Cancel" variant="secondary" size="small" onPress={navigateBack} />
      </EmptyState>
    </StageScreen>
  );
}
