import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { useKeepAwakeWhile } from '@/components/player/use-keep-awake-while';
import { useTakeSnapshot } from '@/components/use-take-snapshot';
import { BODY } from '@/domain/simulation';
import type { ArViewHandle } from '@/services/ar';
import { useServices } from '@/services/services-context';
import type { CurrentPattern } from '@/state/pattern/current-pattern';
import { usePatternTitle } from '@/state/pattern/use-pattern-title';

import { ArHeader } from './ar-header';
import { ArOverlay } from './ar-overlay';
import { CaptureControls } from './capture-controls';
import { selectGuidance } from './guidance';
import { GuidanceCard } from './guidance-card';
import { ScanIndicator } from './scan-indicator';
import { SizeSwitch } from './size-switch';
import { useJugglerSize } from './use-juggler-size';
import { useModelFile } from './use-model-file';
import { useModelPlayback } from './use-model-playback';
import { useRoomStatus } from './use-room-status';

/** The camera and its controls, from scanning the room to watching the juggler. */
export function ArSession({ pattern }: { pattern: CurrentPattern }): ReactNode {
  const { ArView } = useServices().ar;
  const title = usePatternTitle(pattern);
  const viewRef = useRef<ArViewHandle>(null);
  const [isPlaced, setIsPlaced] = useState(false);
  const [speed, setSpeed] = useState(1);
  const room = useRoomStatus();
  const size = useJugglerSize();
  const model = useModelFile(pattern, speed);
  const isModelShown = isPlaced && model.status === 'ready';
  const playback = useModelPlayback(pattern, { speed, isModelShown });
  const takeSnapshot = useTakeSnapshot(() => {
    if (!viewRef.current) throw new Error('captureImage requires a mounted ArView');
    return viewRef.current.captureImage();
  }, pattern.siteswap.notation);
  useKeepAwakeWhile(useIsScreenVisible());

  const guidance = selectGuidance(room, model, isPlaced);
  const hasFailed = model.status === 'failed';
  return (
    <>
      <View accessible role="img" aria-label="Camera view" style={StyleSheet.absoluteFill}>
        <ArView
          ref={viewRef}
          modelUri={model.fileUri}
          modelScale={size.heightMeters / BODY.height}
          isPlaced={isPlaced}
          isPlaying={playback.isRunning}
          onTrackingChange={room.setTracking}
          onSurfaceChange={room.setHasSurface}
          onPlace={() => setIsPlaced(true)}
          onModelLoad={model.reportLoad}
          onModelError={model.reportError}
          onClipStart={playback.alignCues}
        />
      </View>
      {isPlaced && (
        // Covers the AR view, whose own gesture recognizers would compete for the touches.
        <GestureDetector gesture={size.pinchGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
      <ArOverlay
        header={
          <ArHeader
            title={title}
            canMove={isPlaced && !hasFailed}
            onMove={() => setIsPlaced(false)}
          />
        }
        illustration={(guidance === 'scanning' || guidance === 'no-surface') && <ScanIndicator />}
      >
        {guidance && <GuidanceCard guidance={guidance} onRetry={model.retryExport} />}
        {!hasFailed && <SizeSwitch size={size} />}
        {isPlaced && model.fileUri !== null && (
          <CaptureControls
            isPlaying={playback.isPlaying}
            speed={speed}
            isModelLoading={model.status === 'loading'}
            onTogglePlayback={playback.togglePlayback}
            onSpeedChange={setSpeed}
            onCapture={takeSnapshot}
          />
        )}
      </ArOverlay>
    </>
  );
}
