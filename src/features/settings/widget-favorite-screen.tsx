import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PatternSummary, SUMMARY_THUMBNAIL_SIZE } from '@/components/pattern-summary';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Card, CardSegment } from '@/ui/card';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { NavigationBar } from '@/ui/navigation-bar';
import { OptionRow } from '@/ui/option-row';
import { CARD_ROW_STYLE } from '@/ui/row-style';
import { CONTENT_COLUMN_STYLE, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { DAILY_ROTATION_LABEL } from './widget-text';

/** Chooses what the Today's Favourite widget shows. */
export function WidgetFavoriteScreen(): ReactNode {
  const { favorites: favoritesStore } = useStores();
  const favorites = useStore(favoritesStore, (state) => state.value);
  return (
    <Screen>
      <NavigationBar title="Favourite to show" />
      <FlashList
        data={favorites}
        keyExtractor={(favorite) => favorite.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Card isPadded={false} style={styles.header}>
            <OptionRow
              label={DAILY_ROTATION_LABEL}
              isSelected={!favorites.some((favorite) => favorite.isWidgetFavorite)}
              onPress={() => favoritesStore.setWidgetFavorite(null)}
              style={CARD_ROW_STYLE}
            >
              <RotationSummary />
            </OptionRow>
          </Card>
        }
        ListEmptyComponent={NoFavorites}
        renderItem={({ item: favorite, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === favorites.length - 1}>
            <OptionRow
              label={favorite.name}
              isSelected={favorite.isWidgetFavorite}
              onPress={() => favoritesStore.setWidgetFavorite(favorite.id)}
              style={CARD_ROW_STYLE}
            >
              <PatternSummary pattern={favorite} />
            </OptionRow>
          </CardSegment>
        )}
      />
    </Screen>
  );
}

function RotationSummary(): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={Shuffle} size={SUMMARY_THUMBNAIL_SIZE} />
      <View style={styles.fill}>
        <Text variant="bodyStrong">{DAILY_ROTATION_LABEL}</Text>
        <Text variant="caption" color="textSecondary">
          Your favourites take turns
        </Text>
      </View>
    </View>
  );
}

function NoFavorites(): ReactNode {
  return (
    <View style={styles.emptyState}>
      <EmptyState
        illustration={<EmptyStateIcon icon={Heart} />}
        title="No favourites yet"
        message="Tap the heart on a pattern to save it. You can then choose it for the widget."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  header: { marginVertical: SPACING.md },
  emptyState: { marginTop: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
