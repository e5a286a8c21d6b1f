import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PatternSummary } from '@/components/pattern-summary';
import { encodePatternLink, formatShareMessage } from '@/domain/sharing';
import { useServices } from '@/services/services-context';
import type { ShareRequest } from '@/state/share-request';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';

import { GifProgress } from './gif-progress';
import { LinkQrCode } from './link-qr-code';
import { useGifExport } from './use-gif-export';

const GIF_FAILURES = {
  failed: {
    title: 'Could not make the GIF',
    message: 'Keep the app open while it records, and check that there is free space.',
  },
  'too-long': {
    title: 'Too long for a GIF',
    message: 'This pattern takes too many beats to repeat. Send the link instead.',
  },
};

export function ShareSheet(): ReactNode {
  const { shareSheet } = useStores();
  const request = useStore(shareSheet, (state) => state.content);
  return (
    <Sheet isOpen={request !== null} onClose={shareSheet.closeSheet} title="Share pattern">
      {request && (
        <>
          <PatternSummary pattern={request.pattern} />
          <ShareOptions {...request} />
        </>
      )}
    </Sheet>
  );
}

function ShareOptions({ pattern, scene }: ShareRequest): ReactNode {
  const { systemShare } = useServices();
  const { shareSheet, toasts } = useStores();
  const { state: gifState, startExport, cancelExport } = useGifExport();

  function sendLink(): void {
    systemShare.shareText(formatShareMessage(pattern)).catch(() => {
      toasts.showToast({ message: 'Could not share the link. Try again.', tone: 'error' });
    });
  }

  function takeSnapshot(): void {
    shareSheet.closeSheet();
    scene?.takeSnapshot();
  }

  if (gifState.status === 'running') {
    return (
      <>
        <GifProgress progress={gifState.progress} />
        <Button variant="secondary" label="Cancel" onPress={cancelExport} />
      </>
    );
  }
  return (
    <>
      <LinkQrCode link={encodePatternLink(pattern)} />
      {gifState.status !== 'idle' && (
        <Banner tone="error" icon={CircleAlert} {...GIF_FAILURES[gifState.status]} />
      )}
      <Button icon={Share} label="Send link" onPress={sendLink} />
      {scene && (
        <ButtonRow>
          <Button variant="secondary" icon={Camera} label="Snapshot" onPress={takeSnapshot} />
          <Button
            variant="secondary"
            icon={Film}
            label="Make GIF"
            onPress={() => startExport(pattern, scene)}
          />
        </ButtonRow>
      )}
    </>
  );
}
