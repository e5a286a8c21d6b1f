import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/components/use-today';
import { createWidgetCard, WIDGET_NAMES, type WidgetSource } from '@/domain/widgets';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';

import { WidgetPreview } from './widget-preview';

/** Subscribes only while the screen has focus, so that an edit in Animation redraws no preview. */
function useWidgetSource(): WidgetSource {
  const { widgets } = useStores();
  const [source, setSource] = useState(widgets.getSource);
  useFocusEffect(
    useCallback(() => {
      setSource(widgets.getSource());
      return widgets.subscribeToSource(() => setSource(widgets.getSource()));
    }, [widgets]),
  );
  return source;
}

export function WidgetPreviews(): ReactNode {
  const source = useWidgetSource();
  const today = useToday();
  return (
    <View style={styles.row}>
      {WIDGET_NAMES.map((name) => (
        <WidgetPreview key={name} card={createWidgetCard(name, source, today)} />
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
