import Wrench from 'lucide-react-native/icons/wrench';
import { Fragment, type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { STAGE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Touchable } from '@/ui/touchable';

import type { DevServices } from './dev-services';
import { FakeConditionsPanel } from './fake-conditions-panel';

interface DevControlsProps {
  services: DevServices;
  children: ReactNode;
}

/** Draws the app with a handle on its edge that opens the controls of the fakes. */
export function DevControls({ services, children }: DevControlsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp(): void {
    setLaunchCount(launchCount + 1);
    setIsOpen(false);
  }

  return (
    <View style={styles.root}>
      <Fragment key={launchCount}>{children}</Fragment>
      <Touchable
        label="Development controls"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={Wrench} color="accent" size={12} />
      </Touchable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <FakeConditionsPanel
            services={services}
            onRelaunch={relaunchApp}
            onClose={() => setIsOpen(false)}
          />
        </SafeAreaProvider>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    paddingVertical: SPACING.lg,
    paddingHorizontal: 2,
    borderTopLeftRadius: RADII.control,
    borderBottomLeftRadius: RADII.control,
    backgroundColor: STAGE_COLORS.control,
  },
});
