import { type Ref, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput, type TextInputProps } from 'react-native';

import type { TextRange } from '@/domain/siteswap';

export interface NotationEditor {
  readonly text: string;
  readonly isFocused: boolean;
  readonly inputProps: TextInputProps & { ref: Ref<TextInput> };
  /** Records text that the input itself has changed, and leaves the cursor to it. */
  acceptTypedText(text: string): void;
  /** Replaces the text and puts the cursor at its end. */
  setText(text: string): void;
  /** Replaces the selection with `symbol` and puts the cursor after it. */
  insertSymbol(symbol: string): void;
}

interface EditorState {
  readonly text: string;
  /**
   * Set only after an edit made in code. A selection that is always controlled makes the cursor
   * jump during fast typing.
   */
  readonly requestedSelection?: TextRange;
}

export function useNotationEditor(): NotationEditor {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextRange>({ start: 0, end: 0 });
  const [{ text, requestedSelection }, setState] = useState<EditorState>({ text: '' });
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // The back button hides the keyboard and leaves the input focused.
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  function applyEdit(nextText: string, cursorIndex: number): void {
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setState({ text: nextText, requestedSelection: selectionRef.current });
  }

  return {
    text,
    isFocused,
    inputProps: {
      ref: inputRef,
      selection: requestedSelection,
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setState((state) => (state.requestedSelection ? { text: state.text } : state));
      },
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    acceptTypedText: (typedText) => setState({ text: typedText }),
    setText: (nextText) => applyEdit(nextText, nextText.length),
    insertSymbol(symbol) {
      const prefix = text.slice(0, selectionRef.current.start) + symbol;
      applyEdit(prefix + text.slice(selectionRef.current.end), prefix.length);
    },
  };
}
