import { useScrollToTop } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo, useRef } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { Card } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { interpretText } from './entry';
import { EntryForm } from './entry-form';
import { EntryPreview } from './entry-preview';
import { PatternBrowser } from './pattern-browser';
import { SymbolKeys } from './symbol-keys';
import { TrickMatches } from './trick-matches';
import { useFormReveal } from './use-form-reveal';
import { useNotationEditor } from './use-notation-editor';

const PREVIEW_HEIGHT_RATIO = 0.24;

export function PatternsScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const editor = useNotationEditor();
  const entry = useMemo(() => interpretText(editor.text), [editor.text]);
  // Simulating a pattern and drawing thumbnails must not delay the typed character.
  const deferredEntry = useDeferredValue(entry);
  const { width, height } = useWindowDimensions();
  // The longer side keeps the preview's size while a screen on top of this one rotates.
  const previewHeight = Math.round(Math.max(width, height) * PREVIEW_HEIGHT_RATIO);
  const { onViewportLayout, onCardLayout } = useFormReveal(
    scrollRef,
    editor.isFocused,
    previewHeight,
  );
  useScrollToTop(scrollRef);

  return (
    <Screen isTab>
      <ScreenScrollView ref={scrollRef} onLayout={onViewportLayout}>
        <SectionHeader variant="largeTitle" title="Patterns" />
        <Card isPadded={false} onLayout={onCardLayout}>
          <EntryPreview entry={deferredEntry} height={previewHeight} />
          <EntryForm editor={editor} entry={entry} />
        </Card>
        {deferredEntry.kind === 'pattern' && <TrickMatches tricks={deferredEntry.matchingTricks} />}
        <PatternBrowser />
      </ScreenScrollView>
      {editor.isFocused && <SymbolKeys onPress={editor.insertSymbol} />}
    </Screen>
  );
}
