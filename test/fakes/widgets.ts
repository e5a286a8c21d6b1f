import type { TimelineEntry, WidgetName } from '@/domain/widgets';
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
    async updateWidget(name, timeline) {
      if (fake.isFailing) throw new Error('isFailing is true');
      fake.updateCount += 1;
      fake.timelines[name] = timeline;
    },
  };
  return fake;
}
