import { File } from 'expo-file-system';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ArViewProps } from '@/services/ar';
import type { ViewCapture } from '@/services/view-capture';
import { createFakeArService, type FakeArService } from '@test/fakes/ar';

import { type RoomConditions, RoomView } from './room-view';

interface ViewConditions extends RoomConditions {
  isModelFailing: boolean;
}

export type RoomArService = FakeArService & ViewConditions;

const INITIAL_CONDITIONS: ViewConditions = {
  tracking: 'normal',
  hasSurface: true,
  isModelFailing: false,
};

/** The fake AR service with a view that shows the exported model in a drawn room. */
export function createRoomArService(viewCapture: ViewCapture): RoomArService {
  async function readModelFile(fileUri: string): Promise<ArrayBuffer> {
    if (service.isModelFailing) {
      throw new Error('readModelFile failed because isModelFailing is true');
    }
    const file = Platform.OS === 'web' ? await fetch(fileUri) : new File(fileUri);
    return file.arrayBuffer();
  }

  function ArView({ ref, ...sceneProps }: ArViewProps): ReactNode {
    const viewRef = useRef<View>(null);
    useImperativeHandle(ref, () => ({
      async captureImage() {
        if (service.isCaptureFailing) {
          throw new Error('captureImage failed because isCaptureFailing is true');
        }
        return { fileUri: await viewCapture.captureView(viewRef), format: 'png' };
      },
    }));
    return (
      <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
        <RoomView conditions={service} readModelFile={readModelFile} {...sceneProps} />
      </View>
    );
  }

  const service = Object.assign(createFakeArService(), INITIAL_CONDITIONS, { ArView });
  return service;
}
