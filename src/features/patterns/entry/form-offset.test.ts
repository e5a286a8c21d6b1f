import { computeFormOffset } from './form-offset';

const CARD_LAYOUT = { cardY: 70, cardHeight: 460, previewHeight: 200 };

test.each([
  ['does not scroll when the card fits', 600, 0],
  ['scrolls the title away to show the button', 500, 38],
  ['keeps the whole preview instead of showing the button', 420, 70],
  ['crops the preview to show the feedback', 300, 166],
  ['never scrolls past the top of the field', 100, 270],
])('%s', (_title, viewportHeight, expectedOffset) => {
  expect(computeFormOffset({ ...CARD_LAYOUT, viewportHeight })).toBe(expectedOffset);
});
