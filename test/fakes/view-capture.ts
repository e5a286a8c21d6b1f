import type { ViewCapture } from '@/services/view-capture';

interface FakeViewCapture extends ViewCapture {
  isFailing: boolean;
}

export function createFakeViewCapture(): FakeViewCapture {
  const fake: FakeViewCapture = {
    isFailing: false,
    async captureView() {
      if (fake.isFailing) {
        throw new Error('captureView failed because isFailing is true');
      }
      return 'file:///captures/view.png';
    },
  };
  return fake;
}
