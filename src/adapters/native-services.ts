import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { createArService } from './ar/ar-service';
import { createAudioOutput } from './audio';
import { createSystemClock } from './clock';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createHealthService } from './health';
import { createUuidGenerator } from './id-generator';
import { createPhotoLibrary } from './photo-library';
import { createPurchaseService } from './purchase';
import { createSystemShare } from './system-share';
import { createViewCapture } from './view-capture';
import { createWidgetService } from './widgets/widget-service';

export function createNativeServices(): Services {
  const clock = createSystemClock();
  return {
    ar: createArService(),
    audio: createAudioOutput(),
    clock,
    files: createFiles(),
    haptics: createHaptics(),
    health: createHealthService(),
    idGenerator: createUuidGenerator(),
    photoLibrary: createPhotoLibrary(),
    purchase: createPurchaseService(),
    storage: AsyncStorage,
    systemShare: createSystemShare(),
    viewCapture: createViewCapture(),
    widgets: createWidgetService({ clock, storage: AsyncStorage }),
  };
}
