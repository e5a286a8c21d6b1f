import { ViroARSceneNavigator } from '@reactvision/react-viro';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useImperativeHandle,
  useRef,
} from 'react';

import type { ArImage, ArSceneProps, ArViewProps } from '@/services/ar';

import { RoomScene } from './room-scene';

/** Viro appends `.png` on iOS and `.jpg` on Android. */
const SCREENSHOT_BASE_NAME = 'ar-snapshot';
const SAVES_TO_CAMERA_ROLL = false;

type ScreenshotResult = { success: true; url: string } | { success: false; errorCode: number };

/** The navigator renders its scene itself, and the alternative, `viroAppProps`, is untyped. */
const ScenePropsContext = createContext<ArSceneProps | null>(null);

function InitialScene(): ReactElement {
  const sceneProps = use(ScenePropsContext);
  if (!sceneProps) throw new Error('InitialScene must be rendered inside ViroView');
  return <RoomScene {...sceneProps} />;
}

const INITIAL_SCENE = { scene: InitialScene };

async function takeScreenshot(sceneNavigator: ViroARSceneNavigator | null): Promise<ArImage> {
  if (!sceneNavigator) throw new Error('captureImage requires a mounted ViroARSceneNavigator');
  const result: ScreenshotResult = await sceneNavigator.arSceneNavigator.takeScreenshot(
    SCREENSHOT_BASE_NAME,
    SAVES_TO_CAMERA_ROLL,
  );
  if (!result.success) throw new Error(`takeScreenshot failed with errorCode ${result.errorCode}`);
  return { fileUri: `file://${result.url}`, format: result.url.endsWith('.png') ? 'png' : 'jpeg' };
}

export function ViroView({ ref, ...sceneProps }: ArViewProps): ReactNode {
  const navigatorRef = useRef<ViroARSceneNavigator>(null);
  useImperativeHandle(
    ref,
    () => ({ captureImage: () => takeScreenshot(navigatorRef.current) }),
    [],
  );
  return (
    <ScenePropsContext value={sceneProps}>
      <ViroARSceneNavigator
        ref={navigatorRef}
        // The default provider is ReactVision's cloud service.
        provider="none"
        autofocus
        bloomEnabled={false}
        initialScene={INITIAL_SCENE}
      />
    </ScenePropsContext>
  );
}
