import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { RADII } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const BUTTON_SIZE = 60;

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
}

export function PlayButton({ isPlaying, onPress }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={isPlaying ? 'Pause' : 'Play'} onPress={() => onPress()} style={styles.button}>
      <Icon icon={isPlaying ? Pause : Play} color="onAccent" size={26} isFilled />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
