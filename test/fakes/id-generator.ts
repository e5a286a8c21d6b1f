import type { IdGenerator } from '@/services/id-generator';

/** Returns well-formed UUIDs that count up from 1. */
export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return { createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}
