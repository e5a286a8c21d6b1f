import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { NotationStrip } from '@/components/player/notation-strip';
import { PlayButton } from '@/components/player/play-button';
import { SpeedSlider } from '@/components/player/speed-slider';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { usePlayback } from '@/components/player/use-playback';
import { SceneView } from '@/components/scene-view/scene-view';
import { createLibrarySettings, type LibraryPattern } from '@/domain/library';
import { createSimulation } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { ColorSchemeContext } from '@/ui/theme';

const PRESENTATIONS = {
  motion: { initialSpeed: 1, showsThrowNumbers: false },
  notation: { initialSpeed: 0.4, showsThrowNumbers: true },
};

interface ExamplePlayerProps extends LibraryPattern {
  /** `'motion'` has a speed slider; `'notation'` plays slowly with each throw numbered and lit. */
  emphasis: keyof typeof PRESENTATIONS;
  /** The title of the pattern in the full player. */
  name?: string;
  sceneHeight: number;
  /** Replaces the row of controls with a play button on the scene. */
  isCompact?: boolean;
}

export function ExamplePlayer(props: ExamplePlayerProps): ReactNode {
  const { notation, handStyle, emphasis, name, sceneHeight, isCompact = false } = props;
  const { initialSpeed, showsThrowNumbers } = PRESENTATIONS[emphasis];
  const siteswap = useMemo(() => requireSiteswap(notation), [notation]);
  const simulation = useMemo(() => {
    const settings = createLibrarySettings({ notation: siteswap.notation, handStyle });
    return createSimulation(siteswap, { ...settings, traceOn: true });
  }, [siteswap, handStyle]);
  const { clock, isPlaying, togglePlayback, speed, setSpeed } = usePlayback(simulation, {
    initialSpeed,
    isInitiallyPaused: useReducedMotion(),
  });
  const openPattern = useOpenPattern();

  return (
    <Card isPadded={false}>
      <ColorSchemeContext value="dark">
        <SceneView
          label={`Juggler throwing ${notation}`}
          simulation={simulation}
          clock={clock}
          appearance={{ showsThrowNumbers }}
          isInteractive={false}
          style={{ height: sceneHeight }}
        />
        <IconButton
          label="Open in the full player"
          icon={Maximize2}
          variant="stage"
          onPress={() => openPattern({ notation, name, settings: { handStyle, traceOn: true } })}
          style={styles.openButton}
        />
        {isCompact && (
          <IconButton
            label={isPlaying ? 'Pause' : 'Play'}
            icon={isPlaying ? Pause : Play}
            isFilled
            variant="stage"
            onPress={togglePlayback}
            style={styles.playButton}
          />
        )}
      </ColorSchemeContext>
      {!isCompact && (
        <View style={styles.controls}>
          <PlayButton isPlaying={isPlaying} onPress={togglePlayback} />
          {emphasis === 'motion' ? (
            <SpeedSlider speed={speed} onChange={setSpeed} />
          ) : (
            <NotationStrip tokens={siteswap.tokens} simulation={simulation} clock={clock} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  openButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  playButton: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
