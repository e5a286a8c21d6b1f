import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StageSheet, type StageSheetProps } from '@/components/player/stage-sheet';
import type { PatternSettings } from '@/domain/simulation';
import { getDefaultCameraView } from '@/scene';
import { useStores } from '@/state/stores-context';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { ObjectPicker } from './object-picker';
import type { ViewAppearance, ViewOptions } from './view-options';

const CAMERA_VIEW_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'three-quarter', label: 'Angled' },
  { value: 'side', label: 'Side' },
  { value: 'juggler', label: 'Juggler' },
] as const;

interface ViewOptionsSheetProps extends StageSheetProps {
  settings: PatternSettings;
  appearance: ViewAppearance;
  options: ViewOptions;
  onChange: (changes: Partial<ViewOptions>) => void;
}

export function ViewOptionsSheet(props: ViewOptionsSheetProps): ReactNode {
  const { settings, appearance, options, onChange, ...sheetProps } = props;
  const { changeSettings } = useStores().currentPattern;
  return (
    <StageSheet {...sheetProps} title="View">
      <SegmentedControl
        label="Point of view"
        options={CAMERA_VIEW_OPTIONS}
        value={options.cameraView ?? getDefaultCameraView(settings.objectType)}
        onChange={(cameraView) => onChange({ cameraView })}
      />
      <View>
        <SwitchRow
          label="Throw numbers"
          value={options.showsThrowNumbers}
          onChange={(showsThrowNumbers) => onChange({ showsThrowNumbers })}
        />
        <SwitchRow
          label="Colour by orbit"
          value={options.isColoredByOrbit}
          onChange={(isColoredByOrbit) => onChange({ isColoredByOrbit })}
        />
        <SwitchRow
          label="Start with the left hand"
          value={settings.startHand === 'left'}
          onChange={(isLeft) => changeSettings({ startHand: isLeft ? 'left' : 'right' })}
        />
        <ObjectPicker
          label="Follow one"
          colors={appearance.colors}
          selectedIndex={appearance.followedObjectIndex}
          onSelect={(followedObjectIndex) => onChange({ followedObjectIndex })}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        On the juggler: drag to turn, pinch to zoom, double-tap to reset.
      </Text>
    </StageSheet>
  );
}
