import { type RefObject, useEffect, useRef, useState } from 'react';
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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [card, setCard] = useState({ y: 0, height: 0 });
  const revealedOffsetRef = useRef(-Infinity);
  const overflowHeight = card.y + card.height + SPACING.sm - viewportHeight;
  const offsetY = Math.max(0, Math.min(overflowHeight, card.y + previewHeight));

  useEffect(() => {
    if (!isEditing) {
      revealedOffsetRef.current = -Infinity;
    } else if (offsetY > revealedOffsetRef.current) {
      // Scrolling back whenever an error clears would move the field on every other keystroke.
      revealedOffsetRef.current = offsetY;
      scrollRef.current?.scrollTo({ y: offsetY });
    }
  }, [isEditing, offsetY, scrollRef]);

  return {
    onViewportLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onCardLayout: ({ nativeEvent }) => setCard(nativeEvent.layout),
  };
}
