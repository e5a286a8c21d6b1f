import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/services/id-generator';

export function createUuidGenerator(): IdGenerator {
  return { createId: randomUUID };
}
