import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { type Favorite, searchFavorites } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { CONTENT_COLUMN_STYLE, Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { DeletionSheet } from './deletion-sheet';
import { EmptyList } from './empty-list';
import { FavoriteList } from './favorite-list';
import { FavoriteMenuSheet } from './favorite-menu-sheet';
import type { FavoriteMenu } from './favorite-row';
import { FreeLimitChip } from './free-limit-chip';
import { SearchField } from './search-field';
import { useFavoriteAction } from './use-favorite-action';

/** The smallest count whose rows do not fit on a typical phone. */
const MIN_SEARCHABLE_COUNT = 8;

export function FavoritesScreen(): ReactNode {
  const { favorites } = useStores();
  const allFavorites = useStore(favorites, (state) => state.value);
  const openPattern = useOpenPattern();
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<FavoriteMenu | null>(null);
  const [favoriteToDelete, setFavoriteToDelete] = useState<Favorite | null>(null);
  const performAction = useFavoriteAction(setFavoriteToDelete);

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchFavorites(allFavorites, deferredQuery),
    [allFavorites, deferredQuery],
  );
  const isFiltered = deferredQuery.trim() !== '';

  const openFavorite = useCallback(
    (favorite: Favorite) => void openPattern({ ...favorite, favoriteId: favorite.id }),
    [openPattern],
  );

  return (
    <Screen isTab>
      <View style={styles.header}>
        <SectionHeader
          variant="largeTitle"
          title="Favourites"
          accessory={<FreeLimitChip favoriteCount={allFavorites.length} />}
        />
        {(allFavorites.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <SearchField query={query} onChange={setQuery} />
        )}
      </View>
      {matches.length > 0 ? (
        <FavoriteList
          favorites={matches}
          favoriteToDelete={favoriteToDelete}
          isReorderable={!isFiltered}
          onMove={favorites.moveFavorite}
          onOpen={openFavorite}
          onOpenMenu={setMenu}
          onAction={performAction}
        />
      ) : (
        <ScreenScrollView>
          <EmptyList isFiltered={isFiltered} />
        </ScreenScrollView>
      )}
      <FavoriteMenuSheet menu={menu} onAction={performAction} onClose={() => setMenu(null)} />
      <DeletionSheet favorite={favoriteToDelete} onClose={() => setFavoriteToDelete(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN_STYLE, gap: SPACING.md, paddingVertical: SPACING.md },
});
