import type { CapsuleShape, WidgetPicture } from './picture';

/** Android's SVG renderer is imprecise in a view box that is 1 unit high. */
const VIEW_BOX_HEIGHT = 1000;

function scaleLength(length: number): number {
  return Math.round(length * VIEW_BOX_HEIGHT);
}

function formatCapsule({ x, y, length, thickness, angleDegrees, color }: CapsuleShape): string {
  const width = scaleLength(length);
  const height = scaleLength(thickness);
  const bounds = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"`;
  const transform = `translate(${scaleLength(x)} ${scaleLength(y)}) rotate(${angleDegrees})`;
  return `<rect ${bounds} rx="${height / 2}" fill="${color}" transform="${transform}"/>`;
}

/** Returns an SVG document. */
export function formatPictureSvg({ aspectRatio, capsules }: WidgetPicture): string {
  const width = scaleLength(aspectRatio);
  const height = VIEW_BOX_HEIGHT;
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const elements = capsules.map(formatCapsule).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements}</svg>`;
}
