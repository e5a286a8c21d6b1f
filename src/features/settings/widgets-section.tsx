import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { WIDGET_ACCENT_COLORS, WIDGET_ACCENTS, type WidgetAccent } from '@/domain/widgets';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Card, Divider } from '@/ui/card';
import { ColorSwatch } from '@/ui/color-swatch';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { SettingsSection } from './settings-section';
import { WidgetPreviews } from './widget-previews';

const METRIC_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'count', label: 'Workout count' },
] as const;

const ACCENT_LABELS: Record<WidgetAccent, string> = {
  amber: 'Amber',
  coral: 'Coral',
  teal: 'Teal',
  blue: 'Blue',
  violet: 'Violet',
};

export function WidgetsSection(): ReactNode {
  const { favorites, widgets } = useStores();
  const options = useStore(widgets, (state) => state.value);
  const markedName = useStore(
    favorites,
    (state) => state.value.find((favorite) => favorite.isWidgetFavorite)?.name,
  );
  return (
    <SettingsSection title="Widgets">
      <WidgetPreviews />
      <Card isPadded={false}>
        <ListRow
          title="Favourite to show"
          subtitle={markedName ?? 'A different one each day'}
          leading={<IconTile icon={Heart} />}
          onPress={() => router.navigate('/widget-favorite')}
        />
        <Divider />
        <View style={styles.options}>
          <SegmentedControl
            label="Workout total"
            options={METRIC_OPTIONS}
            value={options.workoutMetric}
            onChange={(workoutMetric) => widgets.setOptions({ workoutMetric })}
          />
          <View role="radiogroup" aria-label="Widget colour" style={styles.accents}>
            {WIDGET_ACCENTS.map((accent) => (
              <ColorSwatch
                key={accent}
                label={ACCENT_LABELS[accent]}
                color={WIDGET_ACCENT_COLORS[accent]}
                isSelected={accent === options.accent}
                onPress={() => widgets.setOptions({ accent })}
              />
            ))}
          </View>
        </View>
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        To add a widget, touch and hold your {Platform.OS === 'ios' ? 'home or lock' : 'home'}{' '}
        screen, then look for Juggling Patterns.
      </Text>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md, padding: SPACING.lg },
  accents: { flexDirection: 'row', justifyContent: 'space-around' },
  hint: { paddingHorizontal: SPACING.lg },
});
