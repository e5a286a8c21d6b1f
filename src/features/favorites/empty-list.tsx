import { router } from 'expo-router';
import HeartOff from 'lucide-react-native/icons/heart-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';

import { EmptyIllustration } from './empty-illustration';

/** Explains why the list has no rows. */
export function EmptyList({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { favorites } = useStores();
  const isLoaded = useStore(favorites, ({ loadStatus }) => loadStatus === 'ready');

  if (isFiltered) {
    return (
      <EmptyState
        illustration={<EmptyStateIcon icon={SearchX} />}
        title="No matches"
        message="Try part of a name, or something like “531” or “4 clubs”."
      />
    );
  }
  if (!isLoaded) {
    return (
      <EmptyState
        illustration={<EmptyStateIcon icon={HeartOff} />}
        title="Favourites did not load"
        message="See the notice below."
      />
    );
  }
  return (
    <EmptyState
      illustration={<EmptyIllustration />}
      title="No favourites yet"
      message="Save a pattern from the animation or generator"
    >
      <Button
        icon={Sparkles}
        label="Find a pattern"
        onPress={() => router.navigate('/generator')}
      />
    </EmptyState>
  );
}
