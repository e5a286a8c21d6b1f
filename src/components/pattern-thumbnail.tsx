import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { createThumbnail, THUMBNAIL_RING } from '@/domain/simulation';
import type { Arc, ObjectType, PatternSettings, Point, ThumbnailObject } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { STAGE_COLORS } from '@/theme/colors';

/** Large enough for path data in whole numbers, which keeps it short. */
const VIEW_BOX_SIZE = 1000;
const CORNER_RADIUS = 240;
/** Lighter than a card in the dark theme, so that the tile has a visible edge. */
const TILE_EDGE_COLOR = '#221E48';
const PATH_COLOR = '#8B82D6';
/** More arcs than this overlap, and are drawn fainter so that the objects stay readable. */
const MAX_SPARSE_ARC_COUNT = 20;
const PATH_OPACITIES = { sparse: 0.75, dense: 0.4 };
const MIN_PATH_WIDTH_POINTS = 0.9;
const MIN_PATH_WIDTH = 12;

/** Along and across the axis of a club, in ball radii: a start point, then cubic segments. */
const CLUB_OUTLINE = [
  [-2.1, 0.14],
  [-0.5, 0.14],
  [0.1, 0.66],
  [0.8, 0.66],
  [1.3, 0.66],
  [1.8, 0.42],
  [2.1, 0.28],
  [2.25, 0.18],
  [2.25, -0.18],
  [2.1, -0.28],
  [1.8, -0.42],
  [1.3, -0.66],
  [0.8, -0.66],
  [0.1, -0.66],
  [-0.5, -0.14],
  [-2.1, -0.14],
  [-2.7, -0.8],
  [-2.7, 0.8],
  [-2.1, 0.14],
];

interface PatternThumbnailProps {
  /** A valid notation. */
  notation: string;
  /** Defaults to the pattern's default settings. Keep its identity stable between renders. */
  settings?: PatternSettings;
  /** Width and height in points. */
  size: number;
}

/** A still of the pattern on a dark tile. Decorative: the surrounding row carries the label. */
export const PatternThumbnail = memo(function PatternThumbnail({
  notation,
  settings,
  size,
}: PatternThumbnailProps): ReactNode {
  const gradientId = useId();
  const { arcs, objects, objectType, objectRadius } = createThumbnail(
    requireSiteswap(notation),
    settings,
  );
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Defs>
          <RadialGradient id={gradientId} r="100%">
            <Stop offset={0} stopColor={STAGE_COLORS.center} />
            <Stop offset={1} stopColor={TILE_EDGE_COLOR} />
          </RadialGradient>
        </Defs>
        <Rect
          width={VIEW_BOX_SIZE}
          height={VIEW_BOX_SIZE}
          rx={CORNER_RADIUS}
          fill={`url(#${gradientId})`}
        />
        <Path
          d={[...new Set(arcs.map(formatArc))].join('')}
          fill="none"
          stroke={PATH_COLOR}
          strokeLinecap="round"
          strokeOpacity={PATH_OPACITIES[arcs.length > MAX_SPARSE_ARC_COUNT ? 'dense' : 'sparse']}
          strokeWidth={Math.max((MIN_PATH_WIDTH_POINTS * VIEW_BOX_SIZE) / size, MIN_PATH_WIDTH)}
        />
        {objects.map((object, index) => (
          <ObjectShape
            key={index}
            object={object}
            objectType={objectType}
            ballRadius={objectRadius}
          />
        ))}
      </Svg>
    </View>
  );
});

interface ObjectShapeProps {
  object: ThumbnailObject;
  objectType: ObjectType;
  ballRadius: number;
}

function ObjectShape({ object, objectType, ballRadius }: ObjectShapeProps): ReactNode {
  const center = { cx: object.x * VIEW_BOX_SIZE, cy: object.y * VIEW_BOX_SIZE };
  const radius = ballRadius * VIEW_BOX_SIZE;
  switch (objectType) {
    case 'ball':
      return <Circle {...center} r={radius} fill={object.color} />;
    case 'club':
      return <Path d={formatClubOutline(object, ballRadius)} fill={object.color} />;
    case 'ring':
      return (
        <Circle
          {...center}
          r={radius * THUMBNAIL_RING.radius}
          fill="none"
          stroke={object.color}
          strokeWidth={radius * THUMBNAIL_RING.strokeWidth}
        />
      );
  }
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * VIEW_BOX_SIZE)} ${Math.round(y * VIEW_BOX_SIZE)}`;
}

function formatArc({ start, control, end }: Arc): string {
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

function formatClubOutline({ x, y, angle }: ThumbnailObject, ballRadius: number): string {
  const cosine = Math.cos(angle) * ballRadius;
  const sine = Math.sin(angle) * ballRadius;
  const [start, ...controlPoints] = CLUB_OUTLINE.map(([along, across]) =>
    formatPoint({ x: x + along * cosine + across * sine, y: y - along * sine + across * cosine }),
  );
  return `M${start}C${controlPoints.join(' ')}Z`;
}
