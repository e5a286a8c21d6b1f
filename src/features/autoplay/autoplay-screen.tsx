import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { StageScreen } from '@/components/player/stage-screen';
import { findExceededLimit } from '@/domain/entitlement';
import type { GeneratorQuery } from '@/domain/generator';
import { useStores } from '@/state/stores-context';
import { useIsPro } from '@/state/use-is-pro';
import { COLORS } from '@/theme/colors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

import { AutoplayPlayer } from './autoplay-player';
import { createQueryRun } from './query-run';

/** Plays the results of the Generator's query. A link can open it, so it tests the free limits. */
export function AutoplayScreen(): ReactNode {
  const query = useStore(useStores().generator, ({ value }) => value.query);
  const exceededLimit = findExceededLimit(query, useIsPro());
  return exceededLimit ? <Redirect href="/generator" /> : <AutoplaySession query={query} />;
}

function AutoplaySession({ query }: { query: GeneratorQuery }): ReactNode {
  const stores = useStores();
  const [run] = useState(() => createQueryRun(query, stores));
  const { simulation, isSearching } = useStore(run);
  const resultCount = useStore(stores.generator.getResultCountStore(query));
  useEffect(() => run.startRun(), [run]);

  if (simulation)
    return <AutoplayPlayer run={run} simulation={simulation} resultCount={resultCount} />;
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
