import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createLinkIntakeHref } from '@/components/link-intake-href';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { containsPatternLink } from '@/domain/sharing';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';

import type { Entry } from './entry';
import { EntryStatus } from './entry-status';
import { NotationField } from './notation-field';
import { SuggestionChips } from './suggestion-chips';
import type { NotationEditor } from './use-notation-editor';

interface EntryFormProps {
  editor: NotationEditor;
  entry: Entry;
}

export function EntryForm({ editor, entry }: EntryFormProps): ReactNode {
  const openPattern = useOpenPattern();

  function changeText(text: string): void {
    const isPasted = Math.abs(text.length - editor.text.length) > 1;
    if (isPasted && entry.kind !== 'link' && containsPatternLink(text)) openLink(text);
    else editor.acceptTypedText(text);
  }

  function submitEntry(): void {
    if (entry.kind === 'link') openLink(editor.text);
    if (entry.kind !== 'pattern') return;
    const {
      siteswap: { notation },
      trick,
    } = entry;
    void openPattern(
      trick
        ? { notation, name: trick.name, settings: { handStyle: trick.handStyle } }
        : { notation },
    );
  }

  return (
    <View style={styles.form}>
      <NotationField
        editor={editor}
        errorRanges={entry.kind === 'invalid' ? entry.error.ranges : null}
        onChangeText={changeText}
        onSubmit={submitEntry}
      />
      <EntryStatus entry={entry} />
      {'suggestions' in entry && (
        <SuggestionChips notations={entry.suggestions} onSelect={editor.setText} />
      )}
      {entry.kind === 'link' ? (
        <Button label="Open link" onPress={submitEntry} />
      ) : (
        <Button
          label="Animate"
          icon={Play}
          isIconFilled
          isDisabled={entry.kind !== 'pattern'}
          onPress={submitEntry}
        />
      )}
    </View>
  );
}

function openLink(text: string): void {
  Keyboard.dismiss();
  router.navigate(createLinkIntakeHref(text));
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.md },
});
