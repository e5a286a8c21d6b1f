import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { useColors } from './theme';

/** The screen's margins, centred on a tablet. Lists pass it as `contentContainerStyle`. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const satisfies ViewStyle;

/** Turns off FlashList's `maintainVisibleContentPosition`, which would hide a new first row. */
export const NO_SCROLL_ANCHORING = { disabled: true };

interface ScreenProps {
  /** True inside a tab, where the tab bar covers the bottom safe-area inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** Fills the window with the background and keeps `children` clear of safe areas and the keyboard. */
export function Screen({ isTab = false, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: isTab ? 0 : insets.bottom,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** For the last child of a pushed screen: content scrolls under the home indicator. */
  reachesBottomEdge?: boolean;
  ref?: Ref<ScrollView>;
}

/** The scrolling content column of a `Screen`, with a gap between its children. */
export function ScreenScrollView({
  reachesBottomEdge = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const overlap = reachesBottomEdge ? insets.bottom : 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: -overlap }}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: SPACING.xl + overlap },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

/** Main actions, fixed below a `ScreenScrollView`. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={{ borderTopWidth: 1, borderTopColor: colors.border }}>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    ...CONTENT_COLUMN_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
  },
  footer: { ...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.md },
});
