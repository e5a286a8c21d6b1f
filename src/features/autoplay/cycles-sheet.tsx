import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StageSheet, type StageSheetProps } from '@/components/stage/stage-sheet';
import { useStores } from '@/state/stores-context';
import { CYCLE_COUNT_RANGE } from '@/storage/generator-formats';
import { Button } from '@/ui/button';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

export function CyclesSheet(props: StageSheetProps): ReactNode {
  const { autoplayOptions, changeAutoplayOptions } = useStores().generator;
  const options = useStore(autoplayOptions).value;
  return (
    <StageSheet {...props} title="Time per pattern">
      <Text color="textSecondary">A cycle lasts until both hands repeat.</Text>
      <Stepper
        label="Cycles"
        value={options.cycleCount}
        {...CYCLE_COUNT_RANGE}
        onChange={(cycleCount) => changeAutoplayOptions({ cycleCount })}
      />
      <Button label="Done" onPress={props.onClose} />
    </StageSheet>
  );
}
