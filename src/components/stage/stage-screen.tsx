import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STAGE_COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/ui/theme';

/** From iOS 26 a swipe anywhere goes back by default, which conflicts with the orbit gesture. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface StageScreenProps {
  isStatusBarHidden?: boolean;
  children: ReactNode;
}

/** The root of a screen that the 3D scene fills: always dark and edge to edge. */
export function StageScreen({ isStatusBarHidden = false, children }: StageScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && isStatusBarHidden && <StatusBar style="light" hidden animated />}
      <View style={styles.screen}>{children}</View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: STAGE_COLORS.edge },
});
