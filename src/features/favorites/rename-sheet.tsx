import { type ReactNode, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { type Favorite, MAX_NAME_LENGTH } from '@/domain/favorites';
import { countCharacters } from '@/domain/text';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

export function RenameSheet(): ReactNode {
  const { favorites, renameSheet, toasts } = useStores();
  const favorite = useStore(renameSheet, (state) => state.content);
  const editedTextRef = useRef<string | null>(null);

  function closeSheet(): void {
    editedTextRef.current = null;
    renameSheet.closeSheet();
  }

  /** A drag or a tap outside may be accidental, so the typed name can still be saved. */
  function dismissSheet(): void {
    const text = editedTextRef.current;
    closeSheet();
    if (!favorite || text === null || text === favorite.name) return;
    toasts.showToast({
      message: 'New name not saved',
      tone: 'info',
      action: { label: 'Save', onPress: () => favorites.renameFavorite(favorite.id, text) },
    });
  }

  return (
    <Sheet isOpen={favorite !== null} onClose={dismissSheet} title="Rename favourite">
      {favorite && (
        <RenameForm
          key={favorite.id}
          favorite={favorite}
          onEdit={(text) => {
            editedTextRef.current = text;
          }}
          onSave={(text) => {
            favorites.renameFavorite(favorite.id, text);
            closeSheet();
          }}
          onCancel={closeSheet}
        />
      )}
    </Sheet>
  );
}

interface RenameFormProps {
  favorite: Favorite;
  onEdit: (text: string) => void;
  onSave: (text: string) => void;
  onCancel: () => void;
}

function RenameForm({ favorite, onEdit, onSave, onCancel }: RenameFormProps): ReactNode {
  const [text, setText] = useState(favorite.name);
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > MAX_NAME_LENGTH;

  function submitName(): void {
    if (!isTooLong) onSave(text);
  }

  return (
    <>
      <TextField
        label="Name"
        hint={`${characterCount} / ${MAX_NAME_LENGTH}`}
        errorMessage={isTooLong ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : undefined}
        placeholder={favorite.notation}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onEdit(newText);
        }}
        onSubmitEditing={submitName}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button label="Save" isDisabled={isTooLong} onPress={submitName} />
      </ButtonRow>
    </>
  );
}
