import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { SectionHeader } from './section-header';
import { createThemedStyles } from './theme';

export interface SheetHeaderProps {
  title?: string;
  /** A control opposite `title`. */
  accessory?: ReactNode;
}

/** Opaque, because the sheet's content scrolls under it. Without `title` it has no height. */
export function SheetHeader({ title, accessory }: SheetHeaderProps): ReactNode {
  return (
    <View style={useStyles().header}>
      {title ? <SectionHeader title={title} accessory={accessory} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
}));
