import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { StorageFailure } from '@/state/persistence';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { LimitedFontScale } from '@/ui/text';

const FAILURE_TEXTS: Record<StorageFailure, { title: string; message: string }> = {
  'write-failed': {
    title: 'Changes not saved yet',
    message: 'Your phone may be out of space. Keep the app open and it will keep trying.',
  },
  'read-failed': {
    title: 'Saved data did not load',
    message: 'Nothing has been deleted. New changes will be saved once it loads.',
  },
  damaged: {
    title: 'Some saved data is damaged',
    message: 'Skip the damaged part to start saving again. Nothing is deleted.',
  },
  'newer-format': {
    title: 'Update the app',
    message:
      'A newer version saved some of your data. Changes to it cannot be saved until you update.',
  },
};

export function StorageFailureBanner({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const { persistence } = useStores();
  const failure = useStore(persistence, (state) => state.failure);
  const insets = useSafeAreaInsets();
  if (!failure) return null;

  const retryAction = { label: 'Try again', onPress: persistence.retryFailures };
  const actions = {
    'write-failed': retryAction,
    'read-failed': retryAction,
    damaged: { label: 'Skip it', onPress: persistence.quarantineDamagedText },
    'newer-format': undefined,
  };
  const padding = {
    paddingLeft: SPACING.lg + insets.left,
    paddingRight: SPACING.lg + insets.right,
    paddingBottom: SPACING.md + bottomInset,
  };
  return (
    <LimitedFontScale>
      <Banner
        tone="error"
        icon={TriangleAlert}
        action={actions[failure]}
        style={[styles.banner, padding]}
        {...FAILURE_TEXTS[failure]}
      />
    </LimitedFontScale>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
