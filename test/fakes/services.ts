import type { Services } from '@/services/services';

import { createFakeArService } from './ar';
import { createFakeAudioOutput } from './audio';
import { createFakeClock } from './clock';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeHealthService } from './health';
import { createFakeIdGenerator } from './id-generator';
import { createFakePhotoLibrary } from './photo-library';
import { createFakePurchaseService } from './purchase';
import { createFakeStorage } from './storage';
import { createFakeSystemShare } from './system-share';
import { createFakeViewCapture } from './view-capture';
import { createFakeWidgetService } from './widgets';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    ar: createFakeArService(),
    audio: createFakeAudioOutput(),
    clock: createFakeClock(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    health: createFakeHealthService(),
    idGenerator: createFakeIdGenerator(),
    photoLibrary: createFakePhotoLibrary(),
    purchase: createFakePurchaseService(),
    storage: createFakeStorage(),
    systemShare: createFakeSystemShare(),
    viewCapture: createFakeViewCapture(),
    widgets: createFakeWidgetService(),
  } satisfies Services;
}
