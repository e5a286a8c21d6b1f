import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { computeFormOffset } from './form-offset';

interface LayoutHandlers {
  onViewportLayout(event: LayoutChangeEvent): void;
  onCardLayout(event: LayoutChangeEvent): void;
}

/**
 * While `isEditing`, scrolls the form clear of the keyboard. The system scrolls only the field into
 * view, and not the feedback below it.
 */
export function useFormScroll(
  scrollRef: RefObject<ScrollView | null>,
  isEditing: boolean,
  previewHeight: number,
): LayoutHandlers {
  const layoutRef = useRef({ viewportHeight: 0, cardY: 0, cardHeight: 0 });
  const lastOffsetRef = useRef(-Infinity);

  function scrollToForm(): void {
    const offsetY = computeFormOffset({ ...layoutRef.current, previewHeight });
    if (!isEditing) {
      lastOffsetRef.current = -Infinity;
    } else if (offsetY > lastOffsetRef.current) {
      // Scrolling back whenever an error clears would move the field on every other keystroke.
      lastOffsetRef.current = offsetY;
      scrollRef.current?.scrollTo({ y: offsetY });
    }
  }

  return {
    // The symbol keys resize the viewport, so this also runs whenever `isEditing` changes.
    onViewportLayout({ nativeEvent: { layout } }) {
      layoutRef.current.viewportHeight = layout.height;
      scrollToForm();
    },
    onCardLayout({ nativeEvent: { layout } }) {
      layoutRef.current.cardY = layout.y;
      layoutRef.current.cardHeight = layout.height;
      scrollToForm();
    },
  };
}
