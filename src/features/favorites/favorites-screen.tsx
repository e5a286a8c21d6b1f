import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { type Favorite, searchFavorites } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { CONTENT_COLUMN_STYLE, Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { DeletionSheet } from './deletion-sheet';
import { EmptyIllustration } from './empty-illustration';
import { FavoriteCountBadge } from './favorite-count-badge';
import { FavoriteList } from './favorite-list';
import { FavoriteMenuSheet } from './favorite-menu-sheet';
import type { FavoriteMenu } from './favorite-row';
import { SearchField } from './search-field';
import { useFavoriteAction } from './use-favorite-action';

/** The first count whose rows do not fit on a typical phone. */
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
    ({ id, name, notation, settings }: Favorite) =>
      void openPattern({ favoriteId: id, name, notation, settings }),
    [openPattern],
  );

  return (
    <Screen isTab>
      <View style={styles.header}>
        <SectionHeader
          variant="largeTitle"
          title="Favourites"
          accessory={<FavoriteCountBadge favoriteCount={allFavorites.length} />}
        />
        {(allFavorites.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <SearchField query={query} onChange={setQuery} />
        )}
      </View>
      {matches.length > 0 ? (
        <FavoriteList
          favorites={matches}
          isReorderable={!isFiltered}
          onMove={favorites.moveFavorite}
          onOpen={openFavorite}
          onOpenMenu={setMenu}
          onAction={performAction}
        />
      ) : (
        <ScreenScrollView>{isFiltered ? <NoMatches /> : <NoFavorites />}</ScreenScrollView>
      )}
      <FavoriteMenuSheet menu={menu} onAction={performAction} onClose={() => setMenu(null)} />
      <DeletionSheet favorite={favoriteToDelete} onClose={() => setFavoriteToDelete(null)} />
    </Screen>
  );
}

function NoFavorites(): ReactNode {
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

function NoMatches(): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile icon={SearchX} size={88} />}
      title="No matches"
      message="Try part of a name, a siteswap such as 531, or a prop such as clubs."
    />
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN_STYLE, gap: SPACING.md, paddingVertical: SPACING.md },
});
