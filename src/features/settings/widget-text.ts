import type { WidgetAccent } from '@/domain/widgets';

export const DAILY_ROTATION_LABEL = 'A different one each day';

export const ACCENT_LABELS: Record<WidgetAccent, string> = {
  yellow: 'Yellow',
  red: 'Red',
  teal: 'Teal',
  blue: 'Blue',
  purple: 'Purple',
};
