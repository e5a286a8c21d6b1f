import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { createWidgetCard, WIDGET_NAMES } from '@/domain/widgets';
import type { Services } from '@/services/services';
import type { WidgetService } from '@/services/widgets';
import { readWidgetSource } from '@/storage/widget-source';

import { AndroidWidgetLayout } from './android-widget-layout';

/** Android has no timeline: its periodic task redraws from storage, which rolls the day over. */
export function createWidgetService({
  clock,
  storage,
}: Pick<Services, 'clock' | 'storage'>): WidgetService {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    const name = WIDGET_NAMES.find((candidate) => candidate === widgetInfo.widgetName);
    if (!name || widgetAction === 'WIDGET_DELETED') return;
    const now = clock.getCurrentDate();
    const source = await readWidgetSource(storage, now);
    // After a failed read, the widget keeps its last image until the next update.
    if (!source) return;
    const card = createWidgetCard(name, source, now);
    renderWidget(<AndroidWidgetLayout card={card} size={widgetInfo} />);
  });

  return {
    async updateWidget(widgetName, source, now) {
      const card = createWidgetCard(widgetName, source, now);
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => <AndroidWidgetLayout card={card} size={widgetInfo} />,
      });
    },
  };
}
