import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  motion: { initialSpeed: 1, windowHeightRatio: 0.3, showsThrowNumbers: false },
  notation: { initialSpeed: 0.4, windowHeightRatio: 0.27, showsThrowNumbers: true },
};

interface ExamplePlayerProps extends LibraryPattern {
  /** `'motion'` has a speed slider; `'notation'` plays slowly with each throw numbered and lit. */
  emphasis: keyof typeof PRESENTATIONS;
  /** The title of the pattern in the full player. */
  name?: string;
}

export function ExamplePlayer({
  notation,
  handStyle,
  emphasis,
  name,
}: ExamplePlayerProps): ReactNode {
  const { initialSpeed, windowHeightRatio, showsThrowNumbers } = PRESENTATIONS[emphasis];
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
  const sceneHeight = Math.round(useWindowDimensions().height * windowHeightRatio);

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
      </ColorSchemeContext>
      <View style={styles.controls}>
        <PlayButton isPlaying={isPlaying} onPress={togglePlayback} />
        {emphasis === 'motion' ? (
          <SpeedSlider speed={speed} onChange={setSpeed} />
        ) : (
          <NotationStrip tokens={siteswap.tokens} simulation={simulation} clock={clock} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  openButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
