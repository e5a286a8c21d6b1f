import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/theme/metrics';
import { createThemedStyles } from '@/ui/theme';

import { TransitionView } from './transition-view';

interface SidePanelProps {
  isVisible: boolean;
  width: number;
  /** Stays above `children` while they scroll. */
  header?: ReactNode;
  children: ReactNode;
}

/** Replaces the bottom panel and the sheets on a phone in landscape. */
export function SidePanel({ isVisible, width, header, children }: SidePanelProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <TransitionView
      isVisible={isVisible}
      style={[styles.panel, { width, paddingTop: top, paddingRight: right }]}
    >
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        {children}
      </ScrollView>
    </TransitionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderBottomLeftRadius: RADII.sheet,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRightWidth: 0,
    borderColor: colors.border,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
