import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { createWidgetCard, WIDGET_NAMES } from '@/domain/widgets';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';

import { WidgetPreview } from './widget-preview';

export function WidgetPreviews(): ReactNode {
  const { favorites, widgets, workouts } = useStores();
  const source = {
    favorites: useStore(favorites, (state) => state.value),
    workouts: useStore(workouts, (state) => state.workouts),
    options: useStore(widgets, (state) => state.value),
  };
  // Renders again on each return to the screen, when the day may have changed.
  useIsScreenVisible();
  const now = useServices().clock.getCurrentDate();
  return (
    <View style={styles.row}>
      {WIDGET_NAMES.map((name) => (
        <WidgetPreview key={name} card={createWidgetCard(name, source, now)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
