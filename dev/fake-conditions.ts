import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { DevServices } from './dev-services';

/** One switchable field of a fake. */
interface FakeCondition {
  label: string;
  options: { label: string; isSelected: boolean; selectOption: () => void }[];
}

function describeField<Fake, Key extends keyof Fake>(
  label: string,
  fake: Fake,
  key: Key,
  values: readonly Fake[Key][],
  setValue = (value: Fake[Key]): void => void (fake[key] = value),
): FakeCondition {
  return {
    label,
    options: values.map((value) => ({
      label: String(value),
      isSelected: fake[key] === value,
      selectOption: () => setValue(value),
    })),
  };
}

export function listFakeConditions(services: DevServices): FakeCondition[] {
  const { ar, clock, health, photoLibrary, purchase, storage } = services;
  const clockOffsetsMs = [0, 2 * millisecondsInMinute, 5 * millisecondsInHour, millisecondsInDay];
  return [
    describeField(
      'Pro ownership',
      purchase,
      'ownershipStatus',
      ['unknown', 'pending', 'owned', 'revoked'],
      purchase.emitOwnership,
    ),
    describeField('Store connection', purchase, 'connection', [
      'online',
      'offline',
      'unavailable',
      'unresponsive',
    ]),
    describeField('Next payment', purchase, 'paymentOutcome', [
      'owned',
      'pending',
      'cancelled',
      'failed',
    ]),
    describeField('Health status', health, 'status', [
      'undetermined',
      'granted',
      'denied',
      'unavailable',
    ]),
    describeField('Health store', health, 'displayName', ['Apple Health', 'Health Connect']),
    describeField('Health prompt result', health, 'promptResult', ['granted', 'denied']),
    describeField('Health failure', health, 'failureMode', ['none', 'before-write', 'after-write']),
    describeField('Photos permission', photoLibrary, 'permission', ['granted', 'denied']),
    describeField('Photos failure', photoLibrary, 'isFailing', [false, true]),
    describeField('AR support', ar, 'isSupported', [true, false]),
    describeField('Camera permission', ar, 'permission', ['granted', 'denied']),
    describeField('AR surface', ar, 'hasSurface', [true, false]),
    describeField('AR tracking', ar, 'tracking', [
      'normal',
      'excessive-motion',
      'insufficient-features',
      'unavailable',
    ]),
    describeField('AR model failure', ar, 'isModelFailing', [false, true]),
    describeField('AR snapshot failure', ar, 'isCaptureFailing', [false, true]),
    describeField('Storage failure', storage, 'failingOperation', ['none', 'read', 'write']),
    describeField('Clock offset (ms)', clock, 'offsetMs', clockOffsetsMs),
  ];
}
