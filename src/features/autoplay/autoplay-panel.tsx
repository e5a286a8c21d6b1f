import type { LucideIcon } from 'lucide-react-native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Spline from 'lucide-react-native/icons/spline';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NotationStrip } from '@/components/player/notation-strip';
import { PlayButton } from '@/components/player/play-button';
import { SpeedSlider } from '@/components/player/speed-slider';
import type { Playback } from '@/components/player/use-playback';
import type { Simulation } from '@/domain/simulation';
import { formatValue } from '@/domain/siteswap';
import { useStores } from '@/state/stores-context';
import { CYCLE_COUNT_RANGE } from '@/storage/generator-formats';
import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { Stepper } from '@/ui/stepper';
import { useColors } from '@/ui/theme';

import type { AutoplayRun } from './autoplay-run';

const STEPPER_WIDTH = 144;

interface AutoplayPanelProps {
  run: AutoplayRun;
  simulation: Simulation;
  playback: Playback;
  isCompact: boolean;
}

export function AutoplayPanel({
  run,
  simulation,
  playback,
  isCompact,
}: AutoplayPanelProps): ReactNode {
  const { autoplayOptions, changeAutoplayOptions } = useStores().generator;
  const options = useStore(autoplayOptions).value;
  const { history, nextEntry, transition } = useStore(run);
  const { clock } = playback;
  const activeTransition = useSyncExternalStore(clock.subscribe, () =>
    transition && clock.getBeat() >= transition.startBeat ? transition : null,
  );
  const tokens = activeTransition?.throwValues.length
    ? activeTransition.throwValues.map(formatValue)
    : history[history.length - 1].siteswap.tokens;

  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.row}>
        <NotationStrip tokens={tokens} simulation={simulation} clock={clock} />
      </View>
      <View style={styles.row}>
        <ToggleButton
          icon={Shuffle}
          label="Shuffle"
          isOn={options.isShuffled}
          onChange={(isShuffled) => changeAutoplayOptions({ isShuffled })}
        />
        <View style={styles.row}>
          <IconButton
            variant="plain"
            icon={SkipBack}
            isFilled
            label="Previous pattern"
            disabled={history.length < 2}
            onPress={run.playPrevious}
          />
          <PlayButton isPlaying={playback.isPlaying} onPress={playback.togglePlayback} />
          <IconButton
            variant="plain"
            icon={SkipForward}
            isFilled
            label="Next pattern"
            disabled={!nextEntry}
            onPress={run.playNext}
          />
        </View>
        <ToggleButton
          icon={Spline}
          label="Trace"
          isOn={options.traceOn}
          onChange={(traceOn) => changeAutoplayOptions({ traceOn })}
        />
      </View>
      <View style={styles.row}>
        <SpeedSlider speed={playback.speed} onChange={playback.setSpeed} />
        <Stepper
          label="Cycles"
          value={options.cycleCount}
          {...CYCLE_COUNT_RANGE}
          onChange={(cycleCount) => changeAutoplayOptions({ cycleCount })}
          style={styles.stepper}
        />
      </View>
    </View>
  );
}

interface ToggleButtonProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function ToggleButton({ icon, label, isOn, onChange }: ToggleButtonProps): ReactNode {
  const colors = useColors();
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      color={isOn ? 'accentText' : 'textPrimary'}
      onPress={() => onChange(!isOn)}
      style={
        isOn && {
          borderWidth: 1.5,
          borderColor: colors.accentText,
          backgroundColor: colors.accentSurface,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
  compactPanel: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  stepper: { width: STEPPER_WIDTH },
});
