import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

type FieldProps = ComponentProps<typeof TextField>;

interface TextEntrySheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  initialText: string;
  /** An `errorMessage` in the result prevents `onCommit`. */
  getFieldProps: (text: string) => FieldProps;
  onCommit: (text: string) => void;
  onClose: () => void;
}

/** A sheet with one text field. Valid text is committed however the sheet is closed. */
export function TextEntrySheet({
  isOpen,
  title,
  message,
  initialText,
  getFieldProps,
  onCommit,
  onClose,
}: TextEntrySheetProps): ReactNode {
  const [editedText, setEditedText] = useState<string | null>(null);
  const isInvalid = editedText !== null && getFieldProps(editedText).errorMessage !== undefined;

  function commitAndClose(): void {
    if (editedText !== null && !isInvalid) onCommit(editedText);
    setEditedText(null);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={commitAndClose} title={title}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <SheetField
        initialText={initialText}
        getFieldProps={getFieldProps}
        onChangeText={setEditedText}
      />
      <Button label="Done" isDisabled={isInvalid} onPress={commitAndClose} />
    </Sheet>
  );
}

interface SheetFieldProps extends Pick<TextEntrySheetProps, 'initialText' | 'getFieldProps'> {
  onChangeText: (text: string) => void;
}

/** Holds its own text, because a sheet's content receives props one render late. */
function SheetField({ initialText, getFieldProps, onChangeText }: SheetFieldProps): ReactNode {
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return <TextField autoFocus {...getFieldProps(text)} value={text} onChangeText={changeText} />;
}
