/** The app's mark, three balls over the juggler's bowler hat, as SVG on a 1024-unit canvas. */

type Point = readonly [x: number, y: number];

const BALL_RADIUS = 106;
const TRAIL_SEGMENT_COUNT = 48;
const FLIGHT_ELLIPSE = { centerX: 512, centerY: 560, radiusX: 318, radiusY: 346 };

/** Angles run clockwise from the left end of `FLIGHT_ELLIPSE`; colours run from lit to shaded. */
const BALLS = [
  { startDegrees: -36, endDegrees: 21, colors: ['#FFBDAE', '#FF5D5D', '#D62F4F'] },
  { startDegrees: 32, endDegrees: 90, colors: ['#FFF3C2', '#FFC53D', '#EE8E12'] },
  { startDegrees: 101, endDegrees: 159, colors: ['#C0FFF2', '#2DD4BF', '#0C97A3'] },
];

const HAT_TRANSFORM = 'translate(522 796) rotate(-9) scale(1.02)';
const HAT_BRIM_PATH =
  'M-226-44C-258-40-252 10-198 42C-140 74-70 82 0 82S140 74 198 42C252 10 258-40 226-44C208-46 196-30 160-26H-160C-196-30-208-46-226-44Z';
const HAT_CROWN_PATH =
  'M-164-4C-186-140-118-236 0-236S186-140 164-4C120 24 60 34 0 34S-120 24-164-4Z';
const HAT_BAND_PATH =
  'M-169-62C-120-36-60-26 0-26S120-36 169-62C169-44 167-24 164-4C120 24 60 34 0 34S-120 24-164-4C-167-24-169-44-169-62Z';

function getFlightPoint(angleDegrees: number, outwardOffset = 0): Point {
  const { centerX, centerY, radiusX, radiusY } = FLIGHT_ELLIPSE;
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return [
    centerX - (radiusX + outwardOffset) * Math.cos(angleRadians),
    centerY - (radiusY + outwardOffset) * Math.sin(angleRadians),
  ];
}

function drawTrail(ballIndex: number, color: string): string {
  const { startDegrees, endDegrees } = BALLS[ballIndex];
  function listEdgePoints(side: 1 | -1): Point[] {
    return Array.from({ length: TRAIL_SEGMENT_COUNT + 1 }, (_, index) => {
      const progress = index / TRAIL_SEGMENT_COUNT;
      const halfWidth = BALL_RADIUS * (0.25 + 0.72 * progress);
      return getFlightPoint(
        startDegrees + (endDegrees - startDegrees) * progress,
        side * halfWidth,
      );
    });
  }
  const points = [...listEdgePoints(1), ...listEdgePoints(-1).reverse()];
  const [x1, y1] = getFlightPoint(startDegrees);
  const [x2, y2] = getFlightPoint(endDegrees);
  return `<linearGradient id="trail${ballIndex}" gradientUnits="userSpaceOnUse"
      x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">
      <stop offset=".05" stop-color="${color}" stop-opacity="0"/>
      <stop offset=".45" stop-color="${color}" stop-opacity=".28"/>
      <stop offset="1" stop-color="${color}" stop-opacity=".85"/>
    </linearGradient>
    <polygon points="${points.join(' ')}" fill="url(#trail${ballIndex})"/>`;
}

function drawBall(ballIndex: number, fill: string): string {
  const [x, y] = getFlightPoint(BALLS[ballIndex].endDegrees);
  return `<circle cx="${x}" cy="${y}" r="${BALL_RADIUS}" fill="${fill}"/>`;
}

function defineShading(id: string, [litColor, baseColor, shadedColor]: string[]): string {
  return `<radialGradient id="${id}" cx=".36" cy=".26" r=".84">
    <stop stop-color="${litColor}"/>
    <stop offset=".42" stop-color="${baseColor}"/>
    <stop offset="1" stop-color="${shadedColor}"/>
  </radialGradient>`;
}

function drawShadedBall(ballIndex: number): string {
  const id = `ball${ballIndex}`;
  return defineShading(id, BALLS[ballIndex].colors) + drawBall(ballIndex, `url(#${id})`);
}

const COLOR_MARK = `
  ${BALLS.map(({ colors }, index) => drawTrail(index, colors[1])).join('')}
  ${BALLS.map((_, index) => drawShadedBall(index)).join('')}
  ${defineShading('crown', ['#FFFFFF', '#EFEBFF', '#B3A8F0'])}
  ${defineShading('brim', ['#A99DEB', '#CFC7FA', '#A99DEB'])}
  ${defineShading('band', ['#FFDB7A', '#FFC53D', '#EE8E12'])}
  <g transform="${HAT_TRANSFORM}">
    <path d="${HAT_BRIM_PATH}" fill="url(#brim)"/>
    <path d="${HAT_CROWN_PATH}" fill="url(#crown)"/>
    <path d="${HAT_BAND_PATH}" fill="url(#band)"/>
  </g>`;

const SILHOUETTE_MARK = `
  ${BALLS.map((_, index) => drawTrail(index, '#FFF') + drawBall(index, '#FFF')).join('')}
  <g transform="${HAT_TRANSFORM}">
    <mask id="hat">
      <path d="${HAT_BRIM_PATH}" fill="#FFF"/>
      <path d="${HAT_CROWN_PATH}" fill="#FFF"/>
      <path d="${HAT_BAND_PATH}" stroke="#000" stroke-width="3"/>
    </mask>
    <rect x="-300" y="-300" width="600" height="400" fill="#FFF" mask="url(#hat)"/>
  </g>`;

function drawBackdrop(topColor: string, bottomColor: string, cornerRadius = 0): string {
  return `<linearGradient id="backdrop" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#backdrop)"/>`;
}

function drawStage(cornerRadius?: number): string {
  return drawBackdrop('#3F3399', '#16132F', cornerRadius);
}

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>`;
}

/** Keeps the mark inside the 66 dp circle that every mask leaves of a 108 dp adaptive layer. */
const ADAPTIVE_SCALE = 0.6;

export const ICON_FILES = [
  { name: 'icon', sizePx: 1024, content: drawStage() + COLOR_MARK },
  { name: 'icon-dark', sizePx: 1024, content: COLOR_MARK },
  { name: 'icon-tinted', sizePx: 1024, content: drawBackdrop('#000', '#000') + SILHOUETTE_MARK },
  { name: 'android-icon-background', sizePx: 432, content: drawStage() },
  { name: 'android-icon-foreground', sizePx: 432, content: scaleMark(COLOR_MARK, ADAPTIVE_SCALE) },
  {
    name: 'android-icon-monochrome',
    sizePx: 432,
    content: scaleMark(SILHOUETTE_MARK, ADAPTIVE_SCALE),
  },
  { name: 'splash-icon', sizePx: 640, content: drawStage(512) + scaleMark(COLOR_MARK, 0.82) },
];
