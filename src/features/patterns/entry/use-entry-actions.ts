import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createLinkIntakeHref } from '@/components/link-intake-href';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { containsPatternLink } from '@/domain/sharing';

import { type Entry, getPlayableEntry } from './entry';
import type { NotationEditor } from './use-notation-editor';
import { createTrickRequest } from '../library/trick-request';

export interface EntryActions {
  /** Opens a pasted link at once, and passes any other text to the editor. */
  changeText(text: string): void;
  /** Opens the pattern or link in the field. Does nothing for invalid text. */
  openEntry(): void;
}

export function useEntryActions(editor: NotationEditor, entry: Entry): EntryActions {
  const openPattern = useOpenPattern();
  return {
    changeText(text) {
      const isPasted = Math.abs(text.length - editor.text.length) > 1;
      if (isPasted && entry.kind !== 'link' && containsPatternLink(text)) openLink(text);
      else editor.acceptTypedText(text);
    },
    openEntry() {
      const playableEntry = getPlayableEntry(entry);
      if (playableEntry) {
        const { siteswap, trick } = playableEntry;
        void openPattern(trick ? createTrickRequest(trick) : { notation: siteswap.notation });
      } else if (entry.kind === 'link') {
        openLink(editor.text);
      }
    },
  };
}

function openLink(text: string): void {
  Keyboard.dismiss();
  router.navigate(createLinkIntakeHref(text));
}
