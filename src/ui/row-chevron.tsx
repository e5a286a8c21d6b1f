import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from './icon';

/** Marks a row that opens a screen or a sheet. */
export function RowChevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textSecondary" size={18} />;
}
