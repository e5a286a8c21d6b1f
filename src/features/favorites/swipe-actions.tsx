import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { FAVORITE_ACTIONS, type FavoriteActionName } from './favorite-actions';

const SWIPE_ACTIONS = [
  { name: 'rename', colorName: 'neutralAction' },
  { name: 'duplicate', colorName: 'infoAction' },
  { name: 'delete', colorName: 'destructive' },
] as const;

interface SwipeActionsProps {
  onSelect: (actionName: FavoriteActionName) => void;
}

/** The buttons under a row. Screen readers use the row's own actions instead. */
export function SwipeActions({ onSelect }: SwipeActionsProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.actions}>
      {SWIPE_ACTIONS.map(({ name, colorName }) => (
        <Touchable
          key={name}
          label={FAVORITE_ACTIONS[name].label}
          pressEffect="opacity"
          focusable={false}
          onPress={() => onSelect(name)}
          style={[styles.action, { backgroundColor: colors[colorName] }]}
        >
          <Icon icon={FAVORITE_ACTIONS[name].icon} color="onDestructive" size={20} />
          <Text variant="micro" color="onDestructive" maxFontSizeMultiplier={1.2}>
            {FAVORITE_ACTIONS[name].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 68, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
