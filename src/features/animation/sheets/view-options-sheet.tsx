import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StageSheet, type StageSheetProps } from '@/components/stage/stage-sheet';
import { getDefaultCameraView } from '@/scene';
import type { CurrentPattern } from '@/state/pattern/current-pattern';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { ObjectPicker } from './object-picker';
import type { ViewState } from '../use-view-options';

const CAMERA_VIEW_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'three-quarter', label: 'Angled' },
  { value: 'side', label: 'Side' },
  { value: 'juggler', label: 'Juggler' },
] as const;

interface ViewOptionsSheetProps extends StageSheetProps {
  pattern: CurrentPattern;
  view: ViewState;
}

export function ViewOptionsSheet(props: ViewOptionsSheetProps): ReactNode {
  const { pattern, view, ...sheetProps } = props;
  const { appearance, options, changeOptions } = view;
  return (
    <StageSheet {...sheetProps} title="View">
      <SegmentedControl
        label="Point of view"
        options={CAMERA_VIEW_OPTIONS}
        value={options.cameraView ?? getDefaultCameraView(pattern.settings.objectType)}
        onChange={(cameraView) => changeOptions({ cameraView })}
      />
      <View>
        <SwitchRow
          label="Throw numbers"
          value={options.showsThrowNumbers}
          onChange={(showsThrowNumbers) => changeOptions({ showsThrowNumbers })}
        />
        <SwitchRow
          label="Colour by orbit"
          value={options.isColoredByOrbit}
          onChange={(isColoredByOrbit) => changeOptions({ isColoredByOrbit })}
        />
        <ObjectPicker
          label={`Follow one ${pattern.settings.objectType}`}
          colors={appearance.colors}
          selectedIndex={appearance.followedObjectIndex}
          onSelect={(followedObjectIndex) => changeOptions({ followedObjectIndex })}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        Once this is closed, drag the juggler to turn, pinch to zoom and double-tap to reset.
      </Text>
    </StageSheet>
  );
}
