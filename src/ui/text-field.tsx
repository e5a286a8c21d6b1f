import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import {
  type BlurEvent,
  type FocusEvent,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';

import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { useAnnouncement } from './use-announcement';
import { useInputAppearance } from './use-input-appearance';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  errorMessage?: string;
}

/** A labelled text input. Inside a `Sheet` it makes the sheet follow the keyboard. */
export function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputAppearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  useAnnouncement(errorMessage);

  function handleFocus({ nativeEvent: { target } }: FocusEvent): void {
    setIsFocused(true);
    sheetKeyboardState?.set((state) => ({ ...state, target }));
  }

  function handleBlur({ nativeEvent: { target } }: BlurEvent): void {
    setIsFocused(false);
    sheetKeyboardState?.set((state) =>
      state.target === target ? { ...state, target: undefined } : state,
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {hint}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        {...inputAppearance}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage ? styles.invalid : null,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.background,
    color: colors.textPrimary,
    fontSize: TEXT_STYLES.button.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
}));
