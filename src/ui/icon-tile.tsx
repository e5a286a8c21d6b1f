import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useColors } from './theme';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  isHighlighted?: boolean;
}

/** An icon on a rounded square, for the start of a row or the top of an empty state. */
export function IconTile({ icon, size = 36, isHighlighted = false }: IconTileProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isHighlighted ? colors.accent : colors.iconTile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={isHighlighted ? 'onAccent' : 'accentText'} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
