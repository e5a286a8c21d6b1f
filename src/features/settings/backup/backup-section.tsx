import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '@/services/services-context';
import { exportBackup, importBackup } from '@/state/backup';
import { useStores } from '@/state/stores-context';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';

import { BackupReportSheet } from './backup-report-sheet';
import { type BackupReport, describeBackupError, describeImport } from './backup-text';

type Operation = 'export' | 'import';

/** The export and import rows of Settings, with the sheet that reports their outcome. */
export function BackupSection(): ReactNode {
  const colors = useColors();
  const services = useServices();
  const stores = useStores();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [report, setReport] = useState<BackupReport | null>(null);

  async function runExport(): Promise<BackupReport | null> {
    const result = await exportBackup(stores, services);
    return result.ok ? null : describeBackupError(result.error);
  }

  async function runImport(): Promise<BackupReport | null> {
    const file = await services.files.pickDocument().catch(() => 'file-unreadable' as const);
    if (file === null) return null;
    if (file === 'file-unreadable') return describeBackupError(file);
    const result = await importBackup(stores, file);
    return result.ok ? describeImport(result.summary) : describeBackupError(result.error);
  }

  async function runOperation(operation: Operation): Promise<void> {
    if (activeOperation !== null) return;
    setActiveOperation(operation);
    try {
      setReport(await (operation === 'export' ? runExport() : runImport()));
    } finally {
      setActiveOperation(null);
    }
  }

  const spinner = <ActivityIndicator color={colors.textSecondary} />;
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={Upload} />}
        title="Export backup"
        subtitle="Your data in one file"
        trailing={activeOperation === 'export' ? spinner : undefined}
        onPress={() => runOperation('export')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={Download} />}
        title="Import backup"
        subtitle="Adds to your data"
        trailing={activeOperation === 'import' ? spinner : undefined}
        onPress={() => runOperation('import')}
      />
      <BackupReportSheet report={report} onClose={() => setReport(null)} />
    </Card>
  );
}
