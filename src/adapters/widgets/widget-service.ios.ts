import { createWidget } from 'expo-widgets';

import { createTimeline } from '@/domain/widgets';
import type { WidgetService } from '@/services/widgets';
import { WIDGET_STYLE } from '@/theme/widget-style';

import { IosWidgetLayout } from './ios-widget-layout';

/** WidgetKit steps through the timeline by itself, so midnight needs no running app. */
export function createWidgetService(): WidgetService {
  return {
    async updateWidget(name, source, now) {
      const timeline = createTimeline(name, source, now);
      createWidget(name, IosWidgetLayout).updateTimeline(
        timeline.map(({ date, card }) => ({ date, props: { card, style: WIDGET_STYLE } })),
      );
    },
  };
}
