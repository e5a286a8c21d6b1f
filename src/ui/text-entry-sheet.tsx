import { type ComponentProps, type ReactNode, useRef, useState } from 'react';

import { countCharacters } from '@/domain/text';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet } from './sheet';
import { TextField } from './text-field';

type FieldProps = ComponentProps<typeof TextField>;

interface TextEntrySheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  initialText: string;
  /** An `errorMessage` in the result marks `text` as invalid. */
  getFieldProps: (text: string) => FieldProps;
  /** Called before `onClose`, and only with edited, valid text. */
  onCommit: (text: string) => void;
  onClose: () => void;
}

/** Returns a field's character counter, and its error when the trimmed `text` is too long. */
export function getLengthLimitProps(
  text: string,
  maxCharacterCount: number,
): Pick<FieldProps, 'hint' | 'errorMessage'> {
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > maxCharacterCount;
  return {
    hint: `${characterCount} of ${maxCharacterCount}`,
    errorMessage: isTooLong ? `Use ${maxCharacterCount} characters or fewer.` : undefined,
  };
}

/**
 * A sheet with one text field. Only Cancel discards the text: a drag, a tap outside and the back
 * button commit valid text, and leave the sheet open while the text is invalid.
 */
export function TextEntrySheet({
  isOpen,
  title,
  message,
  initialText,
  getFieldProps,
  onCommit,
  onClose,
}: TextEntrySheetProps): ReactNode {
  const editedTextRef = useRef<string | null>(null);
  // Resets the form when the sheet reopens before its content has unmounted.
  const [formKey, setFormKey] = useState(0);

  function closeSheet(): void {
    editedTextRef.current = null;
    setFormKey(formKey + 1);
    onClose();
  }

  function submitText(): void {
    const text = editedTextRef.current;
    if (text !== null) {
      if (getFieldProps(text).errorMessage) return;
      onCommit(text);
    }
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} onClose={submitText} title={title} message={message}>
      <TextEntryForm
        key={formKey}
        initialText={initialText}
        getFieldProps={getFieldProps}
        onChangeText={(text) => {
          editedTextRef.current = text;
        }}
        onSubmit={submitText}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}

interface TextEntryFormProps extends Pick<TextEntrySheetProps, 'initialText' | 'getFieldProps'> {
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
}

/** Holds the text state, because a sheet's content receives props one render late. */
function TextEntryForm({
  initialText,
  getFieldProps,
  onChangeText,
  onSubmit,
  onCancel,
}: TextEntryFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const fieldProps = getFieldProps(text);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <>
      <TextField
        autoFocus
        enterKeyHint={fieldProps.multiline ? 'enter' : 'done'}
        submitBehavior={fieldProps.multiline ? 'newline' : 'submit'}
        {...fieldProps}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => onSubmit()}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button label="Done" isDisabled={Boolean(fieldProps.errorMessage)} onPress={onSubmit} />
      </ButtonRow>
    </>
  );
}
