import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StageScreen } from '@/components/stage/stage-screen';
import type { CurrentPattern } from '@/state/pattern/current-pattern';
import { useStores } from '@/state/stores-context';

import { ArSession } from './ar-session';
import { CameraAccessNotice } from './camera-access-notice';
import { useCameraAccess } from './use-camera-access';
import { useIsSessionOpen } from './use-is-session-open';

/** Shows the pattern of the Animation screen, which has passed the free limits. */
export function ArScreen(): ReactNode {
  const pattern = useStore(useStores().currentPattern, (state) => state.pattern);
  if (!pattern) return <Redirect href="/" />;
  return <ArStage pattern={pattern} />;
}

function ArStage({ pattern }: { pattern: CurrentPattern }): ReactNode {
  const { status, openSettings } = useCameraAccess();
  const isSessionOpen = useIsSessionOpen();
  return (
    <StageScreen isStatusBarHidden={status === 'granted'}>
      {status !== 'granted' && <CameraAccessNotice status={status} onOpenSettings={openSettings} />}
      {status === 'granted' && isSessionOpen && <ArSession pattern={pattern} />}
    </StageScreen>
  );
}
