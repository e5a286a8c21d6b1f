import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';
import type { Toast } from '@/state/toast-store';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { LimitedFontScale, Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Leaves the buttons of a navigation bar uncovered. */
const TOP_OFFSET = 64;

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'error' },
  info: { icon: Info, color: 'accentText' },
} as const;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.toast);
  return (
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      <LimitedFontScale>
        {toast && <ToastView key={toast.id} toast={toast} onDismiss={toasts.dismissToast} />}
      </LimitedFontScale>
    </View>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;
  const durationMs = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut.duration(120)}
      style={[styles.toast, !action && styles.passive]}
    >
      <Icon {...TONE_ICONS[tone]} size={20} />
      <Text role="alert" variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" size="small" label={action.label} onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    // Separates a dark toast from the dark previews of the light theme.
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.35)',
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: MAX_CONTENT_WIDTH, paddingVertical: SPACING.md },
}));
