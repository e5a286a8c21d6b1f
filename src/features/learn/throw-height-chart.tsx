import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { OBJECT_PALETTE } from '@/domain/simulation';
import { COLORS, STAGE_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';

const THROW_VALUES = [1, 2, 3, 4, 5, 6];
const COLUMN_WIDTH = 54;
const COLUMN_GAP = 4;
const CHART_WIDTH = THROW_VALUES.length * COLUMN_WIDTH;
const CHART_HEIGHT = 168;
const MAX_DISPLAY_WIDTH = 400;
const HAND_Y = 146;
/** Distance of each hand from the middle of its column. */
const HAND_X = 11;
const BALL_RADIUS = 10;
const HEIGHT_PER_VALUE = 29;

function ThrowColumn({ value, color }: { value: number; color: string }): ReactNode {
  const isCrossing = value % 2 === 1;
  const peakX = isCrossing ? 0 : -HAND_X;
  const peakY = -Math.max(value - 2, 0) * HEIGHT_PER_VALUE - BALL_RADIUS / 2;
  const halfWidth = isCrossing ? HAND_X : BALL_RADIUS / 2;
  return (
    <G fill="none" strokeWidth={2} strokeLinecap="round">
      <Rect
        x={(COLUMN_GAP - COLUMN_WIDTH) / 2}
        y={-HAND_Y}
        width={COLUMN_WIDTH - COLUMN_GAP}
        height={CHART_HEIGHT}
        rx={RADII.control}
        fill={STAGE_COLORS.center}
      />
      {[-HAND_X, HAND_X].map((handX) => (
        <Path key={handX} d={`M${handX - 7} 4q7 9 14 0`} stroke={COLORS.dark.textSecondary} />
      ))}
      <Path
        d={`M${peakX - halfWidth} 0Q${peakX} ${2 * peakY} ${peakX + halfWidth} 0`}
        stroke={color}
        opacity={0.7}
      />
      <Circle cx={peakX} cy={peakY} r={BALL_RADIUS} fill={color} />
      <SvgText
        x={peakX}
        y={peakY + 4.5}
        fill={COLORS.dark.onAccent}
        fontFamily={DISPLAY_FONT_FAMILY}
        fontSize={13}
        textAnchor="middle"
      >
        {value}
      </SvgText>
    </G>
  );
}

export function ThrowHeightChart(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Throws 1 to 6 side by side. From 3 on, each is higher than the last."
      style={styles.container}
    >
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          {THROW_VALUES.map((value, index) => (
            <G key={value} transform={`translate(${(index + 0.5) * COLUMN_WIDTH} ${HAND_Y})`}>
              <ThrowColumn value={value} color={OBJECT_PALETTE[index]} />
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: MAX_DISPLAY_WIDTH },
  chart: { width: '100%', aspectRatio: CHART_WIDTH / CHART_HEIGHT },
});
