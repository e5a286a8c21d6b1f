import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import type { TextRange } from '@/domain/siteswap';
import { RADII, SPACING } from '@/theme/metrics';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { ClearButton } from '@/ui/clear-button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { useInputAppearance } from '@/ui/use-input-appearance';

import { ErrorUnderlay } from './error-underlay';
import type { NotationEditor } from './use-notation-editor';

/** Both layouts open with digits in reach, offer letters, and show no predictions. */
const KEYBOARD_TYPE = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** The longest text for each variant. Longer text gets the next smaller one. */
const MAX_LENGTHS_BY_VARIANT = { title: 14, notation: 48 };
/** The field grows with its text up to this length. Longer text scrolls, and so is not marked. */
const MAX_EXPANDED_LENGTH = 280;
const SCROLLING_LINE_COUNT = 5;

interface NotationFieldProps {
  editor: NotationEditor;
  /** `null` while the text has no error. */
  errorRanges: readonly TextRange[] | null;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** The input is positioned over an `ErrorUnderlay`, which gives the field its height. */
export function NotationField({
  editor,
  errorRanges,
  onChangeText,
  onSubmit,
}: NotationFieldProps): ReactNode {
  const styles = useStyles();
  const appearanceProps = useInputAppearance();
  const { text, isFocused, inputProps, setText } = editor;
  const variant = getTextVariant(text);
  const isScrolling = text.length > MAX_EXPANDED_LENGTH;

  return (
    <View style={[styles.field, isFocused && styles.focused, errorRanges && styles.invalid]}>
      <View style={styles.content}>
        <ErrorUnderlay
          text={text.slice(0, MAX_EXPANDED_LENGTH)}
          errorRanges={errorRanges && !isScrolling ? errorRanges : []}
          variant={variant}
          maxLineCount={isScrolling ? SCROLLING_LINE_COUNT : undefined}
          style={styles.text}
        />
        {text === '' && (
          <Text
            aria-hidden
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={styles.placeholder}
          >
            Siteswap, trick name or link
          </Text>
        )}
        <TextInput
          {...inputProps}
          {...appearanceProps}
          aria-label="Siteswap"
          accessibilityHint="Also takes a trick name or a pasted link"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          multiline
          blurOnSubmit
          scrollEnabled={isScrolling}
          textBreakStrategy="simple"
          enterKeyHint="go"
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          style={[
            TEXT_STYLES[variant],
            styles.text,
            styles.input,
            isScrolling && styles.scrollingInput,
          ]}
        />
      </View>
      {text !== '' && (
        <ClearButton label="Clear" onPress={() => setText('')} style={styles.clearButton} />
      )}
    </View>
  );
}

function getTextVariant(text: string): TextVariant {
  if (text.length <= MAX_LENGTHS_BY_VARIANT.title) return 'title';
  return text.length <= MAX_LENGTHS_BY_VARIANT.notation ? 'notation' : 'figure';
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  content: { flex: 1, justifyContent: 'center' },
  text: { paddingHorizontal: 0, paddingVertical: SPACING.md },
  placeholder: { position: 'absolute', left: 2, right: SPACING.sm },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Padding scrolls with the text, which would then touch the border.
  scrollingInput: { marginVertical: SPACING.md, paddingVertical: 0 },
  clearButton: { alignSelf: 'flex-start', marginTop: 6, marginRight: SPACING.xs },
}));
