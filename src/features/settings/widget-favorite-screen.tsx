import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PatternSummary } from '@/components/pattern-summary';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Card, CardSegment } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { NavigationBar } from '@/ui/navigation-bar';
import { CONTENT_COLUMN_STYLE, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const ROTATION_LABEL = 'A different one each day';

/** Chooses what the Today's Favourite widget shows. */
export function WidgetFavoriteScreen(): ReactNode {
  const { favorites: store } = useStores();
  const favorites = useStore(store, (state) => state.value);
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
              label={ROTATION_LABEL}
              isSelected={!favorites.some((favorite) => favorite.isWidgetFavorite)}
              onPress={() => store.setWidgetFavorite(null)}
            >
              <RotationSummary />
            </OptionRow>
          </Card>
        }
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyHint}>
            No favourites yet. Tap the heart on a pattern, and you can choose it here.
          </Text>
        }
        renderItem={({ item: favorite, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === favorites.length - 1}>
            <OptionRow
              label={favorite.name}
              isSelected={favorite.isWidgetFavorite}
              onPress={() => store.setWidgetFavorite(favorite.id)}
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
      <IconTile icon={Shuffle} size={60} />
      <View style={styles.fill}>
        <Text variant="bodyStrong">{ROTATION_LABEL}</Text>
        <Text variant="caption" color="textSecondary">
          Your favourites take turns
        </Text>
      </View>
    </View>
  );
}

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function OptionRow({ isSelected, children, ...touchableProps }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      pressEffect="opacity"
      style={[styles.row, styles.option]}
      {...touchableProps}
    >
      <View style={styles.fill}>{children}</View>
      <View style={!isSelected && styles.hidden}>
        <Icon icon={Check} color="accentText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  header: { marginVertical: SPACING.md },
  emptyHint: { padding: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  option: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
