import { DEFAULT_WIDGET_OPTIONS, WidgetOptionsSchema } from '@/domain/widgets';

import { defineFieldsFormat } from './stored-format';

export const WIDGET_OPTIONS_FORMAT = defineFieldsFormat({
  key: 'widget-options',
  schema: WidgetOptionsSchema,
  defaultValue: DEFAULT_WIDGET_OPTIONS,
});
