import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface FirstLineBoxProps {
  /** The variant of the adjacent text. */
  variant: TextVariant;
  children: ReactNode;
}

/** Centers an icon or marker on the first line of the adjacent text, at any font scale. */
export function FirstLineBox({ variant, children }: FirstLineBoxProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const minHeight = TEXT_STYLES[variant].lineHeight * fontScale;
  return <View style={[styles.box, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  box: { alignSelf: 'flex-start', justifyContent: 'center' },
});
