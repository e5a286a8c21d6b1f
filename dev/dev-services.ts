import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createFiles } from '@/adapters/files';
import { createHaptics } from '@/adapters/haptics';
import { createUuidGenerator } from '@/adapters/id-generator';
import { createSystemShare } from '@/adapters/system-share';
import { createViewCapture } from '@/adapters/view-capture';
import type { Services } from '@/services/services';
import { createFakeServices, type FakeServices } from '@test/fakes/services';
import { createFakeStorage } from '@test/fakes/storage';

import { createRoomArService, type RoomArService } from './ar/room-ar-service';
import { createBrowserFiles } from './browser-files';
import { createBrowserSystemShare } from './browser-system-share';
import { createBrowserViewCapture } from './browser-view-capture';
import { createLazyAudioOutput } from './lazy-audio';

type WorkingServiceName = 'audio' | 'files' | 'haptics' | 'systemShare' | 'viewCapture';

export type DevServices = Omit<FakeServices, WorkingServiceName> &
  Pick<Services, WorkingServiceName> & { ar: RoomArService };

/** Uses a fake only for what neither Expo Go nor a browser provides. */
export function createDevServices(): DevServices {
  const fakes = createFakeServices();
  const isBrowser = Platform.OS === 'web';
  const viewCapture = isBrowser ? createBrowserViewCapture() : createViewCapture();
  return {
    ...fakes,
    ar: createRoomArService(viewCapture),
    audio: isRunningInExpoGo() ? fakes.audio : createLazyAudioOutput(),
    files: isBrowser ? createBrowserFiles() : createFiles(),
    haptics: isBrowser ? fakes.haptics : createHaptics(),
    idGenerator: createUuidGenerator(),
    storage: createFakeStorage(AsyncStorage),
    systemShare: isBrowser ? createBrowserSystemShare() : createSystemShare(),
    viewCapture,
  };
}
