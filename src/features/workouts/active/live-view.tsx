import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { useKeepAwakeWhile } from '@/components/player/use-keep-awake-while';
import { usePauseControl } from '@/components/workout/use-pause-control';
import type { ActiveWorkout } from '@/domain/workout';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ScreenFooter, ScreenScrollView } from '@/ui/screen';

import { LiveFigures } from './live-figures';
import { LivePatternCard } from './live-pattern-card';
import { type DetailName, DetailSheets } from '../details/detail-sheets';

/** A running or paused workout. */
export function LiveView({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { actor } = useStores().activeWorkout;
  const [openDetail, setOpenDetail] = useState<DetailName | null>(null);
  const pauseControl = usePauseControl(workout);
  const isRunning = workout.state === 'running';
  useKeepAwakeWhile(useIsScreenVisible() && isRunning);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LivePatternCard
          pattern={workout}
          isPlaying={isRunning && openDetail === null}
          onChoosePattern={() => setOpenDetail('pattern')}
        />
        <LiveFigures workout={workout} onEditBestRun={() => setOpenDetail('bestRun')} />
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button {...pauseControl} isIconFilled style={styles.control} />
          <Button
            variant="secondary"
            icon={Square}
            isIconFilled
            label="End"
            onPress={() => actor.send({ type: 'END' })}
            style={styles.control}
          />
        </ButtonRow>
      </ScreenFooter>
      <DetailSheets
        openDetail={openDetail}
        details={workout}
        onChange={(changes) => actor.send({ type: 'UPDATE', changes })}
        onClose={() => setOpenDetail(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  // Taller than other buttons, because they are pressed with objects in hand.
  control: { minHeight: 64 },
});
