import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PatternSummary } from '@/components/pattern-summary';
import { RADII, SPACING } from '@/theme/metrics';
import { Divider } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { FAVORITE_ACTIONS, type FavoriteActionName } from './favorite-actions';
import type { FavoriteMenu } from './favorite-row';
import type { PerformAction } from './use-favorite-action';

interface FavoriteMenuSheetProps {
  menu: FavoriteMenu | null;
  onAction: PerformAction;
  onClose: () => void;
}

export function FavoriteMenuSheet({ menu, onAction, onClose }: FavoriteMenuSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet isOpen={menu !== null} onClose={onClose}>
      {menu && <PatternSummary pattern={menu.favorite} />}
      <View style={styles.items}>
        {menu?.actionNames.map((actionName, index) => (
          <View key={actionName}>
            {index > 0 && <Divider />}
            <MenuItem
              actionName={actionName}
              onPress={() => {
                onClose();
                onAction(actionName, menu.favorite);
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

interface MenuItemProps {
  actionName: FavoriteActionName;
  onPress: () => void;
}

function MenuItem({ actionName, onPress }: MenuItemProps): ReactNode {
  const styles = useStyles();
  const { label, icon } = FAVORITE_ACTIONS[actionName];
  const isDestructive = actionName === 'delete';
  return (
    <Touchable label={label} pressEffect="opacity" onPress={onPress} style={styles.item}>
      <Icon icon={icon} color={isDestructive ? 'error' : 'textSecondary'} size={20} />
      <Text color={isDestructive ? 'error' : 'textPrimary'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  items: { borderRadius: RADII.card, backgroundColor: colors.background },
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
}));
