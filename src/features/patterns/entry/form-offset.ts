import { SPACING } from '@/theme/metrics';

/** The Animate button and the padding below it. */
const BUTTON_AREA_HEIGHT = 64;

interface FormLayout {
  /** The height of the scroll view above the keyboard. */
  readonly viewportHeight: number;
  readonly cardY: number;
  /** The card holds the preview, the field, its feedback and the button, in that order. */
  readonly cardHeight: number;
  readonly previewHeight: number;
}

/**
 * Returns the scroll offset that shows the most important parts of the card: first the field, then
 * its feedback, then the preview, and last the button, which the keyboard's Go key duplicates.
 */
export function computeFormOffset(layout: FormLayout): number {
  const { viewportHeight, cardY, cardHeight, previewHeight } = layout;
  const overflowHeight = cardY + cardHeight - viewportHeight;
  const offsetForButton = Math.min(overflowHeight + SPACING.sm, cardY);
  const offsetForFeedback = Math.min(overflowHeight - BUTTON_AREA_HEIGHT, cardY + previewHeight);
  return Math.max(0, offsetForButton, offsetForFeedback);
}
