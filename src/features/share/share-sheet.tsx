import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { PatternSummary } from '@/components/pattern-summary';
import { encodePatternLink } from '@/domain/sharing';
import type { ShareRequest } from '@/state/share-request';
import { useStores } from '@/state/stores-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

import { GifProgress } from './gif-progress';
import { LinkQrCode } from './link-qr-code';
import { ShareButtons } from './share-buttons';
import { type GifExportState, useGifExport } from './use-gif-export';

const GIF_FAILURES = {
  failed: {
    title: 'Could not make the GIF',
    message: 'Keep the app open while it records, and check that there is free space.',
  },
  'too-long': {
    title: 'Too long for a GIF',
    message: 'It takes too many beats to repeat. Take a snapshot or send the link.',
  },
};

export function ShareSheet(): ReactNode {
  const { shareSheet } = useStores();
  const request = useStore(shareSheet, (state) => state.content);
  return (
    <Sheet isOpen={request !== null} onClose={shareSheet.closeSheet} title="Share pattern">
      {request && <ShareOptions {...request} />}
    </Sheet>
  );
}

function ShareOptions({ pattern, scene }: ShareRequest): ReactNode {
  const { state: gifState, startExport, cancelExport } = useGifExport(pattern);
  const hasTwoColumns = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const figure = <ShareFigure pattern={pattern} gifState={gifState} />;

  return (
    <View style={styles.columns}>
      {hasTwoColumns && <View style={styles.column}>{figure}</View>}
      <View style={styles.column}>
        <PatternSummary pattern={pattern} />
        {!hasTwoColumns && figure}
        {gifState.status === 'running' ? (
          <Button variant="secondary" label="Cancel" onPress={cancelExport} />
        ) : (
          <ShareButtons
            pattern={pattern}
            scene={scene}
            canMakeGif={gifState.status !== 'too-long'}
            onMakeGif={startExport}
          />
        )}
      </View>
    </View>
  );
}

interface ShareFigureProps extends Pick<ShareRequest, 'pattern'> {
  gifState: GifExportState;
}

/** The QR code, until the progress or failure of a GIF export replaces it. */
function ShareFigure({ pattern, gifState }: ShareFigureProps): ReactNode {
  switch (gifState.status) {
    case 'idle':
      return <LinkQrCode link={encodePatternLink(pattern)} />;
    case 'running':
      return <GifProgress progress={gifState.progress} />;
    default:
      return <Banner tone="error" icon={CircleAlert} {...GIF_FAILURES[gifState.status]} />;
  }
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.md },
});
