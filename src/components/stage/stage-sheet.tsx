import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { SectionHeader } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';

import { SidePanel } from './side-panel';
import type { StageLayout } from './use-stage-layout';

const MAX_HEIGHT_RATIO = 0.55;
const MAX_COMPACT_HEIGHT_RATIO = 0.6;

export interface StageSheetProps {
  isOpen: boolean;
  layout: StageLayout;
  onClose: () => void;
}

interface StageSheetContent {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A sheet that leaves the juggler in view: below the scene, or beside it on a phone in landscape. */
export function StageSheet(props: StageSheetProps & StageSheetContent): ReactNode {
  const { layout, ...sheetProps } = props;
  const { isOpen, title, accessory, children, onClose } = sheetProps;
  const maxHeightRatio = layout.isCompact ? MAX_COMPACT_HEIGHT_RATIO : MAX_HEIGHT_RATIO;
  const maxHeight = Math.round(useWindowDimensions().height * maxHeightRatio);

  if (!layout.hasSidePanel) {
    return (
      <Sheet
        {...sheetProps}
        maxHeight={maxHeight}
        isBackdropDimmed={false}
        onHeightChange={(height) => layout.setSheetHeight(Math.round(height))}
      />
    );
  }

  const actions = (
    <View style={styles.actions}>
      {accessory}
      <IconButton icon={X} label="Close sheet" onPress={onClose} />
    </View>
  );
  const header = (
    <View style={styles.header}>
      <SectionHeader title={title} accessory={actions} />
    </View>
  );
  return (
    <SidePanel isVisible={isOpen} width={layout.sidePanelWidth} header={header}>
      <View style={styles.content}>{children}</View>
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
