import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Spline from 'lucide-react-native/icons/spline';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';

import { ToolButton } from '@/components/stage/tool-button';
import { createDefaultSettings, type Simulation } from '@/domain/simulation';
import { useStores } from '@/state/stores-context';
import { useIsArSupported } from '@/state/use-is-ar-supported';

export interface ToolbarProps {
  simulation: Simulation;
  isDiagramOpen: boolean;
  onToggleDiagram: () => void;
  onOpenSettings: () => void;
}

export function Toolbar(props: ToolbarProps): ReactNode {
  const { simulation, isDiagramOpen, onToggleDiagram, onOpenSettings } = props;
  const { siteswap, settings } = simulation;
  const { soundOn, hapticOn } = settings;
  const { changeSettings } = useStores().currentPattern;
  const isArSupported = useIsArSupported();
  const hasTrace = settings.traceOn && settings.traceBeats > 0;

  function toggleTrace(): void {
    // Switching on a trace of length 0 would show nothing.
    const traceBeats = settings.traceBeats || createDefaultSettings(siteswap).traceBeats;
    changeSettings({ traceOn: !hasTrace, traceBeats });
  }

  return (
    <>
      <ToolButton icon={Spline} label="Trace" isOn={hasTrace} onPress={toggleTrace} />
      <ToolButton
        icon={Volume2}
        label="Sound"
        isOn={soundOn}
        onPress={() => changeSettings({ soundOn: !soundOn })}
      />
      <ToolButton
        icon={Vibrate}
        label="Haptics"
        isOn={hapticOn}
        onPress={() => changeSettings({ hapticOn: !hapticOn })}
      />
      <ToolButton icon={Waypoints} label="Diagram" isOn={isDiagramOpen} onPress={onToggleDiagram} />
      {isArSupported && (
        <ToolButton
          icon={Scan}
          label="AR"
          accessibilityLabel="View in AR"
          onPress={() => router.navigate('/ar')}
        />
      )}
      <ToolButton
        icon={SlidersHorizontal}
        label="Settings"
        accessibilityLabel="Pattern settings"
        onPress={onOpenSettings}
      />
    </>
  );
}
