import type { Services } from '@/services/services';
import type { WidgetService } from '@/services/widgets';

/**
 * Implemented by `widget-service.ios.ts` and `widget-service.android.tsx`. Call it while the entry
 * module loads: Android also runs that module without any screen, to redraw a widget.
 */
export function createWidgetService(services: Pick<Services, 'clock' | 'storage'>): WidgetService;
