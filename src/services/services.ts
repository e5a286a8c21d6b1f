import type { KeyValueStorage } from '@/storage/key-value-storage';

import type { ArService } from './ar';
import type { AudioOutput } from './audio';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { HealthService } from './health';
import type { IdGenerator } from './id-generator';
import type { PhotoLibrary } from './photo-library';
import type { PurchaseService } from './purchase';
import type { SystemShare } from './system-share';
import type { ViewCapture } from './view-capture';
import type { WidgetService } from './widgets';

/** Everything outside JavaScript that the app depends on. An entry point supplies it. */
export interface Services {
  ar: ArService;
  audio: AudioOutput;
  clock: Clock;
  files: Files;
  haptics: Haptics;
  health: HealthService;
  idGenerator: IdGenerator;
  photoLibrary: PhotoLibrary;
  purchase: PurchaseService;
  storage: KeyValueStorage;
  systemShare: SystemShare;
  viewCapture: ViewCapture;
  widgets: WidgetService;
}
