import type { TimelineEntry, WidgetName } from '@/domain/widgets';

/** The system's home-screen and lock-screen widgets. */
export interface WidgetService {
  /** Replaces what every instance of the widget shows. `timeline[0]` is the present. */
  updateWidget(name: WidgetName, timeline: readonly TimelineEntry[]): Promise<void>;
}
