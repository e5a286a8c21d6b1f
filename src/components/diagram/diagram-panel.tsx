import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { computeModulo, type Simulation } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { TILE_BEAT_COUNT } from './ladder-layout';
import { LiveLadder } from './live-ladder';
import { PanelLayout } from './panel-layout';
import { PatternDetails } from './pattern-details';
import { PracticeSteps } from './practice-steps';
import { SwapEditor } from './swap-editor';
import { usePatternEdits } from './use-pattern-edits';

const VIEW_OPTIONS = [
  { value: 'ladder', label: 'Ladder' },
  { value: 'details', label: 'Details' },
  { value: 'practice', label: 'Practice' },
] as const;

type DiagramView = (typeof VIEW_OPTIONS)[number]['value'];

interface DiagramPanelProps {
  siteswap: Siteswap;
  simulation: Simulation;
  /** One color per object, as the scene draws them. */
  colors: readonly string[];
  beat: SharedValue<number>;
  /** Called when a drag on the ladder starts to move `beat`. It must stop the clock. */
  onScrubStart: () => void;
  /** Plays another pattern. Resolves `false` when a free limit refuses it. */
  onChangePattern: (notation: string) => Promise<boolean>;
}

/** The ladder, details and practice steps of the playing pattern. Undo lasts while it is mounted. */
export function DiagramPanel({
  siteswap,
  simulation,
  colors,
  beat,
  onScrubStart,
  onChangePattern,
}: DiagramPanelProps): ReactNode {
  const [view, setView] = useState<DiagramView>('ladder');
  const [editorTileIndex, setEditorTileIndex] = useState<number | null>(null);
  const edits = usePatternEdits(siteswap, onChangePattern);

  /** A short pattern is edited from its first throw, and a long one from where it is playing. */
  function openEditor(): void {
    setEditorTileIndex(Math.floor(computeModulo(beat.get(), siteswap.period) / TILE_BEAT_COUNT));
  }

  if (editorTileIndex !== null) {
    return (
      <SwapEditor
        simulation={simulation}
        colors={colors}
        firstTileIndex={editorTileIndex}
        edits={edits}
        onClose={() => setEditorTileIndex(null)}
      />
    );
  }
  return (
    <PanelLayout
      header={
        <SegmentedControl
          label="Diagram view"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'ladder' && (
        <>
          <LiveLadder
            simulation={simulation}
            colors={colors}
            beat={beat}
            onScrubStart={onScrubStart}
            onTap={openEditor}
          />
          <Touchable label="Swap throws" onPress={openEditor} style={styles.swapButton}>
            <Icon icon={ArrowLeftRight} color="accentText" size={20} />
            <Text variant="micro" color="accentText" maxFontSizeMultiplier={1.3}>
              Swap
            </Text>
          </Touchable>
        </>
      )}
      {view === 'details' && (
        <PatternDetails
          siteswap={siteswap}
          startHand={simulation.settings.startHand}
          colors={colors}
        />
      )}
      {view === 'practice' && (
        <PracticeSteps
          target={edits.practiceTarget}
          playingNotation={siteswap.notation}
          onSelect={edits.playStep}
        />
      )}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  swapButton: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
