import { createTimeline, type TimelineEntry, type WidgetName } from '@/domain/widgets';
import type { WidgetService } from '@/services/widgets';

interface FakeWidgetService extends WidgetService {
  isFailing: boolean;
  updateCount: number;
  readonly timelines: Partial<Record<WidgetName, readonly TimelineEntry[]>>;
}

export function createFakeWidgetService(): FakeWidgetService {
  const fake: FakeWidgetService = {
    isFailing: false,
    updateCount: 0,
    timelines: {},
    async updateWidget(name, source, now) {
      if (fake.isFailing) throw new Error('updateWidget failed because isFailing is true');
      fake.updateCount += 1;
      fake.timelines[name] = createTimeline(name, source, now);
    },
  };
  return fake;
}
