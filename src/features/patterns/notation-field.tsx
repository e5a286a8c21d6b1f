import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import type { TextRange } from '@/domain/siteswap';
import { RADII, SPACING } from '@/theme/metrics';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createThemedStyles, useActiveColorScheme, useColors } from '@/ui/theme';

import { splitMarkedText } from './marked-text';
import type { NotationEditor } from './use-notation-editor';

/** Both layouts open with digits in reach, offer letters, and show no predictions. */
const KEYBOARD_TYPE = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

const MAX_TITLE_LENGTH = 14;
const MAX_NOTATION_LENGTH = 48;
/** The field grows with its text up to this length. Longer text scrolls, and so is not marked. */
const MAX_EXPANDED_LENGTH = 280;
const SCROLLING_LINE_COUNT = 5;
const MARK_ALPHA_HEX = '47';

interface NotationFieldProps {
  editor: NotationEditor;
  /** `null` while the text has no error. */
  errorRanges: readonly TextRange[] | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A transparent copy of the text lies under the input. It sets the height and carries the marks. */
export function NotationField({
  editor,
  errorRanges,
  onChangeText,
  onSubmit,
}: NotationFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { text, isFocused, inputProps, setText } = editor;
  const variant = getTextVariant(text);
  const isScrolling = text.length > MAX_EXPANDED_LENGTH;
  const segments = splitMarkedText(
    text.slice(0, MAX_EXPANDED_LENGTH) || ' ',
    isScrolling ? [] : (errorRanges ?? []),
  );

  return (
    <View style={[styles.field, isFocused && styles.focused, errorRanges && styles.invalid]}>
      <View style={styles.content}>
        <Text
          aria-hidden
          variant={variant}
          numberOfLines={isScrolling ? SCROLLING_LINE_COUNT : undefined}
          textBreakStrategy="simple"
          style={[styles.text, styles.copy]}
        >
          {segments.map((segment, index) =>
            segment.isMarked ? (
              <Text
                key={index}
                testID="marked-text"
                variant={variant}
                style={[styles.copy, styles.mark]}
              >
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </Text>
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
          keyboardAppearance={colorScheme}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          cursorColor={colors.accentText}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          style={[TEXT_STYLES[variant], styles.text, styles.input]}
        />
      </View>
      {text !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          color="textSecondary"
          label="Clear"
          onPress={() => setText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

function getTextVariant(text: string): TextVariant {
  if (text.length <= MAX_TITLE_LENGTH) return 'title';
  return text.length <= MAX_NOTATION_LENGTH ? 'notation' : 'figure';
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
  copy: { color: 'transparent' },
  mark: {
    backgroundColor: `${colors.error}${MARK_ALPHA_HEX}`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.error,
  },
  placeholder: { position: 'absolute', left: 2, right: SPACING.sm },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: { alignSelf: 'flex-start', marginTop: 6, marginRight: SPACING.xs },
}));
