import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import type { BackupReport } from './backup-text';

interface BackupReportSheetProps {
  report: BackupReport | null;
  onClose: () => void;
}

export function BackupReportSheet({ report, onClose }: BackupReportSheetProps): ReactNode {
  return (
    <Sheet
      isOpen={report !== null}
      title={report?.title}
      message={report?.message}
      onClose={onClose}
    >
      {report && report.changes.length > 0 && <ChangeList changes={report.changes} />}
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}

function ChangeList({ changes }: Pick<BackupReport, 'changes'>): ReactNode {
  return (
    <View style={styles.list}>
      {changes.map((change) => (
        <View key={change} style={styles.change}>
          <Icon icon={Check} color="success" size={20} />
          <Text variant="bodyStrong" style={styles.changeText}>
            {change}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginBottom: SPACING.md },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  changeText: { flex: 1 },
});
