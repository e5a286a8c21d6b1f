import { router, useScrollToTop } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useDeferredValue, useMemo, useRef } from 'react';
import { Keyboard, type ScrollView, useWindowDimensions } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Touchable } from '@/ui/touchable';

import { interpretText } from './entry/entry';
import { EntryForm } from './entry/entry-form';
import { EntryPreview } from './entry/entry-preview';
import { SymbolKeys } from './entry/symbol-keys';
import { useEntryActions } from './entry/use-entry-actions';
import { useFormScroll } from './entry/use-form-scroll';
import { useNotationEditor } from './entry/use-notation-editor';
import { TrickMatches } from './library/trick-matches';
import { PatternBrowser } from './pattern-browser';

const PREVIEW_HEIGHT_RATIO = 0.24;

export function PatternsScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const editor = useNotationEditor();
  const entry = useMemo(() => interpretText(editor.text), [editor.text]);
  const actions = useEntryActions(editor, entry);
  // Simulating a pattern and drawing thumbnails must not delay the typed character.
  const deferredEntry = useDeferredValue(entry);
  const { width, height } = useWindowDimensions();
  // The longer side keeps the preview's size while a screen on top of this one rotates.
  const previewHeight = Math.round(Math.max(width, height) * PREVIEW_HEIGHT_RATIO);
  const { onViewportLayout, onCardLayout } = useFormScroll(
    scrollRef,
    editor.isFocused,
    previewHeight,
  );
  useScrollToTop(scrollRef);

  return (
    <Screen isTab>
      <ScreenScrollView
        ref={scrollRef}
        onLayout={onViewportLayout}
        onScrollBeginDrag={() => Keyboard.dismiss()}
      >
        <SectionHeader variant="largeTitle" title="Patterns" accessory={<LearnButton />} />
        <Card isPadded={false} onLayout={onCardLayout}>
          {/* This duplicates the Animate button, so screen readers get only the preview inside it. */}
          <Touchable
            accessible={false}
            role="none"
            label="Open in the full player"
            pressEffect="opacity"
            disabled={entry.kind === 'invalid'}
            onPress={actions.openEntry}
          >
            <EntryPreview entry={deferredEntry} height={previewHeight} />
          </Touchable>
          <EntryForm editor={editor} entry={entry} actions={actions} />
        </Card>
        {deferredEntry.kind === 'pattern' && <TrickMatches tricks={deferredEntry.matchingTricks} />}
        <PatternBrowser />
      </ScreenScrollView>
      {editor.isFocused && <SymbolKeys onPress={editor.insertSymbol} />}
    </Screen>
  );
}

function LearnButton(): ReactNode {
  return (
    <Button
      variant="secondary"
      size="small"
      label="Learn"
      icon={GraduationCap}
      onPress={() => router.navigate('/lessons')}
    />
  );
}
