import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Spline from 'lucide-react-native/icons/spline';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ToolButton } from '@/components/stage/tool-button';
import { useStores } from '@/state/stores-context';

import type { CueSettings } from './use-cue-settings';

interface AutoplayToolsProps {
  cueSettings: CueSettings;
  onChangeCues: (changes: Partial<CueSettings>) => void;
  onOpenCycles: () => void;
  onOpenPattern: () => void;
}

export function AutoplayTools(props: AutoplayToolsProps): ReactNode {
  const { cueSettings, onChangeCues, onOpenCycles, onOpenPattern } = props;
  const { soundOn, hapticOn } = cueSettings;
  const { autoplayOptions, changeAutoplayOptions } = useStores().generator;
  const { traceOn, isShuffled } = useStore(autoplayOptions).value;
  return (
    <>
      <ToolButton
        icon={Spline}
        label="Trace"
        isOn={traceOn}
        onPress={() => changeAutoplayOptions({ traceOn: !traceOn })}
      />
      <ToolButton
        icon={Volume2}
        label="Sound"
        isOn={soundOn}
        onPress={() => onChangeCues({ soundOn: !soundOn })}
      />
      <ToolButton
        icon={Vibrate}
        label="Haptics"
        isOn={hapticOn}
        onPress={() => onChangeCues({ hapticOn: !hapticOn })}
      />
      <ToolButton
        icon={Shuffle}
        label="Shuffle"
        isOn={isShuffled}
        onPress={() => changeAutoplayOptions({ isShuffled: !isShuffled })}
      />
      <ToolButton icon={Repeat} label="Cycles" onPress={onOpenCycles} />
      <ToolButton
        icon={SquareArrowOutUpRight}
        label="Open"
        accessibilityLabel="Open this pattern"
        onPress={onOpenPattern}
      />
    </>
  );
}
