import { Platform, type TextInputProps } from 'react-native';

import { useActiveColorScheme, useColors } from './theme';

/** Returns the props that give the keyboard, cursor and selection handles the theme's colors. */
export function useInputAppearance(): TextInputProps {
  const { accentText } = useColors();
  return {
    keyboardAppearance: useActiveColorScheme(),
    ...Platform.select<TextInputProps>({
      // iOS ignores `cursorColor`, and Android draws `selectionColor` opaque behind the text.
      ios: { selectionColor: accentText },
      android: { cursorColor: accentText, selectionHandleColor: accentText },
    }),
  };
}
