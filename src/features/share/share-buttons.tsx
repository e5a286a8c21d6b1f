import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShareMessage } from '@/domain/sharing';
import { useServices } from '@/services/services-context';
import type { SharedScene, ShareRequest } from '@/state/share-request';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

interface ShareButtonsProps extends ShareRequest {
  canMakeGif: boolean;
  onMakeGif: (scene: SharedScene) => void;
}

export function ShareButtons({
  pattern,
  scene,
  canMakeGif,
  onMakeGif,
}: ShareButtonsProps): ReactNode {
  const { systemShare } = useServices();
  const { shareSheet, toasts } = useStores();
  const isDoubleTap = useDoubleTapGuard();

  function sendLink(): void {
    if (isDoubleTap('link')) return;
    systemShare.shareText(formatShareMessage(pattern)).catch(() => {
      toasts.showToast({ message: 'Could not share the link. Try again.', tone: 'error' });
    });
  }

  function takeSnapshot(): void {
    shareSheet.closeSheet();
    scene?.takeSnapshot();
  }

  return (
    <View style={styles.buttons}>
      <Button icon={Share} label="Send link" onPress={sendLink} />
      {scene && (
        <ButtonRow>
          <Button variant="secondary" icon={Camera} label="Snapshot" onPress={takeSnapshot} />
          <Button
            variant="secondary"
            icon={Film}
            label="Make GIF"
            isDisabled={!canMakeGif}
            onPress={() => onMakeGif(scene)}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, marginTop: SPACING.sm } });
