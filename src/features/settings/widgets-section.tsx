import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { WIDGET_ACCENT_COLORS, WIDGET_ACCENTS } from '@/domain/widgets';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Card, Divider } from '@/ui/card';
import { ColorSwatch } from '@/ui/color-swatch';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { SettingsField } from './settings-field';
import { SettingsSection } from './settings-section';
import { WidgetPreviews } from './widget-previews';
import { ACCENT_LABELS, DAILY_ROTATION_LABEL } from './widget-text';

const METRIC_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'count', label: 'Workout count' },
] as const;

export function WidgetsSection(): ReactNode {
  const screenNames = Platform.OS === 'ios' ? 'home or lock' : 'home';
  return (
    <SettingsSection title="Widgets">
      <WidgetPreviews />
      <WidgetOptionsCard />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        To add a widget, touch and hold your {screenNames} screen, then look for Juggling Patterns.
      </Text>
    </SettingsSection>
  );
}

function WidgetOptionsCard(): ReactNode {
  const { favorites, widgets } = useStores();
  const options = useStore(widgets, (state) => state.value);
  const markedName = useStore(
    favorites,
    (state) => state.value.find((favorite) => favorite.isWidgetFavorite)?.name,
  );
  return (
    <Card isPadded={false}>
      <ListRow
        title="Favourite to show"
        subtitle={markedName ?? DAILY_ROTATION_LABEL}
        leading={<IconTile icon={Heart} />}
        onPress={() => router.navigate('/widget-favorite')}
      />
      <Divider />
      <SettingsField label="Workout total">
        <SegmentedControl
          label="Workout total"
          options={METRIC_OPTIONS}
          value={options.workoutMetric}
          onChange={(workoutMetric) => widgets.setOptions({ workoutMetric })}
        />
      </SettingsField>
      <Divider />
      <SettingsField label="Colour" isInline>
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
      </SettingsField>
    </Card>
  );
}

const styles = StyleSheet.create({
  accents: { flexDirection: 'row', gap: SPACING.xs },
  hint: { paddingHorizontal: SPACING.lg },
});
