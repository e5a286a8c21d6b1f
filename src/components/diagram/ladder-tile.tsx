import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Simulation } from '@/domain/simulation';

import {
  computeTileLayout,
  LADDER_HEIGHT,
  type LadderScale,
  TILE_BEAT_COUNT,
} from './ladder-layout';
import { SelectableThrowNode, ThrowNode, type ThrowSelection } from './throw-node';

const EDGE_WIDTH = 2;
/** Tiles overlap by this much, so no gap shows when they lie between pixels. */
const TILE_OVERLAP = 1;

interface LadderTileProps {
  simulation: Simulation;
  /** One color per object. */
  colors: readonly string[];
  scale: LadderScale;
  tileIndex: number;
  /** Makes the throws pressable. */
  selection?: ThrowSelection;
}

export const LadderTile = memo(function LadderTile({
  simulation,
  colors,
  scale,
  tileIndex,
  selection,
}: LadderTileProps): ReactNode {
  const { nodes, edges } = useMemo(
    () => computeTileLayout(simulation, scale, tileIndex),
    [simulation, scale, tileIndex],
  );
  const width = TILE_BEAT_COUNT * scale.beatWidth;
  return (
    <View style={{ width, height: LADDER_HEIGHT }}>
      <View aria-hidden style={[styles.edges, selection?.selectedNode && styles.dimmed]}>
        <Svg width={width + TILE_OVERLAP} height={LADDER_HEIGHT}>
          {edges.map(({ objectIndex, path }) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors[objectIndex]}
              strokeWidth={EDGE_WIDTH}
            />
          ))}
        </Svg>
      </View>
      {nodes.map((node) =>
        selection ? (
          <SelectableThrowNode key={node.key} node={node} colors={colors} selection={selection} />
        ) : (
          <ThrowNode key={node.key} node={node} colors={colors} />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  edges: { position: 'absolute', pointerEvents: 'none' },
  dimmed: { opacity: 0.45 },
});
