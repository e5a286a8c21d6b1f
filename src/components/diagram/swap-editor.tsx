import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Simulation } from '@/domain/simulation';
import { canSwapLandings } from '@/domain/siteswap';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';
import { useBackHandler } from '@/ui/use-back-handler';

import { EdgeFade } from './edge-fade';
import { LadderFrame } from './ladder-frame';
import { computeLadderScale, type LadderNode, TILE_BEAT_COUNT } from './ladder-layout';
import { LadderTile } from './ladder-tile';
import { PanelLayout } from './panel-layout';
import type { ThrowSelection } from './throw-node';
import type { PatternEdits } from './use-pattern-edits';

/** Fills the width of a tablet. */
const MIN_TILE_COUNT = 3;
/** In viewport widths. */
const RENDER_WINDOW_SIZE = 5;

interface SwapEditorProps {
  simulation: Simulation;
  colors: readonly string[];
  firstTileIndex: number;
  edits: PatternEdits;
  onClose: () => void;
}

/** A ladder that does not scroll with playback, because a moving throw is hard to tap. */
export function SwapEditor({
  simulation,
  colors,
  firstTileIndex,
  edits,
  onClose,
}: SwapEditorProps): ReactNode {
  const { siteswap } = simulation;
  const scale = useMemo(() => computeLadderScale(siteswap, MIN_TOUCH_SIZE), [siteswap]);
  const [selectedNode, setSelectedNode] = useState<LadderNode | null>(null);
  const prompt = selectedNode
    ? `Swap the ${selectedNode.label} with which throw?`
    : 'Tap two throws to swap landings';
  // After a swap, the first prompt would interrupt the announcement of the new pattern.
  useAnnouncement(selectedNode ? prompt : undefined);
  useBackHandler(useIsFocused(), onClose);

  // A throw at the end of the period can swap with any that is made before it lands.
  const tileCount = Math.max(
    Math.ceil((siteswap.period + siteswap.maxThrow) / TILE_BEAT_COUNT),
    MIN_TILE_COUNT,
  );

  const selection: ThrowSelection = {
    selectedNode,
    isSelectable: (node) =>
      !selectedNode || canSwapLandings(siteswap, selectedNode.position, node.position),
    selectNode(node) {
      setSelectedNode(selectedNode ? null : node);
      if (selectedNode && selectedNode.key !== node.key) {
        void edits.swapThrows(selectedNode.position, node.position);
      }
    },
  };

  function undoSwap(): void {
    setSelectedNode(null);
    void edits.undoSwap();
  }

  const header = (
    <View style={styles.header}>
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.15} style={styles.prompt}>
        {prompt}
      </Text>
      <IconButton icon={Undo2} label="Undo swap" disabled={!edits.canUndoSwap} onPress={undoSwap} />
      <IconButton icon={Check} color="accentText" label="Done" onPress={onClose} />
    </View>
  );

  return (
    <PanelLayout header={header}>
      <LadderFrame>
        <FlatList
          horizontal
          data={Array.from({ length: tileCount }, (_, offset) => firstTileIndex + offset)}
          keyExtractor={String}
          initialNumToRender={MIN_TILE_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: tileIndex }) => (
            <LadderTile
              simulation={simulation}
              colors={colors}
              scale={scale}
              tileIndex={tileIndex}
              selection={selection}
            />
          )}
        />
        <EdgeFade side="right" />
      </LadderFrame>
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  prompt: { flex: 1 },
});
