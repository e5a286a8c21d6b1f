import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Favorite, type FavoriteDraft, findMatchingFavorite } from '@/domain/favorites';
import { findTrick } from '@/domain/library';
import type { Siteswap } from '@/domain/siteswap';
import { createInitialSettings } from '@/state/pattern/initial-settings';
import { useStores } from '@/state/stores-context';

import { useOpenPattern } from './player/use-open-pattern';

interface GeneratedPattern {
  /** Has the user's default settings, and the name of the library trick if there is one. */
  draft: FavoriteDraft;
  savedFavorite: Favorite | undefined;
  /** Opens `savedFavorite` in the Animation screen, or `draft` without one. */
  openInAnimation(): void;
}

/** Describes a generator result as a pattern that can be saved and opened. */
export function useGeneratedPattern(siteswap: Siteswap): GeneratedPattern {
  const stores = useStores();
  const openPattern = useOpenPattern();
  const preferences = useStore(stores.preferences).value;
  const draft = useMemo(() => {
    const { notation } = siteswap;
    const settings = createInitialSettings(siteswap, preferences);
    return { notation, settings, name: findTrick(notation, settings.handStyle)?.name };
  }, [preferences, siteswap]);
  const savedFavorite = useStore(stores.favorites, ({ value }) =>
    findMatchingFavorite(value, draft),
  );
  return {
    draft,
    savedFavorite,
    openInAnimation: () =>
      void openPattern({ ...(savedFavorite ?? draft), favoriteId: savedFavorite?.id }),
  };
}
