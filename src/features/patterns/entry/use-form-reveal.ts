import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface LayoutHandlers {
  onViewportLayout(event: LayoutChangeEvent): void;
  onCardLayout(event: LayoutChangeEvent): void;
}

/**
 * While `isEditing`, scrolls just enough of the preview away that the form below it clears the
 * keyboard. The system alone reveals the field, but not its errors or the Animate button.
 */
export function useFormReveal(
  scrollRef: RefObject<ScrollView | null>,
  isEditing: boolean,
  previewHeight: number,
): LayoutHandlers {
  const layoutRef = useRef({ viewportHeight: 0, cardY: 0, cardHeight: 0 });
  const lastOffsetRef = useRef(-Infinity);

  function revealForm(): void {
    const { viewportHeight, cardY, cardHeight } = layoutRef.current;
    const overflowHeight = cardY + cardHeight + SPACING.sm - viewportHeight;
    const offsetY = Math.max(0, Math.min(overflowHeight, cardY + previewHeight));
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
      revealForm();
    },
    onCardLayout({ nativeEvent: { layout } }) {
      layoutRef.current.cardY = layout.y;
      layoutRef.current.cardHeight = layout.height;
      revealForm();
    },
  };
}
