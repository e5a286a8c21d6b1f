import type { WidgetName, WidgetSource } from '@/domain/widgets';

/** The system's home-screen and lock-screen widgets. */
export interface WidgetService {
  /** Redraws every instance of the widget from `source`. */
  updateWidget(name: WidgetName, source: WidgetSource, now: Date): Promise<void>;
}
