import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';

// The package evaluates a CSS parser on import, which would slow every launch.
const QrCode = lazy(() => import('react-native-qrcode-svg'));

/** The byte capacity of version 13 at level L. Its 69 modules are at least 2.5 pt wide here. */
const MAX_LINK_LENGTH = 425;
const CODE_SIZES = { compact: 176, regular: 200 };
const MIN_REGULAR_WINDOW_HEIGHT = 640;

export function LinkQrCode({ link }: { link: string }): ReactNode {
  const { height } = useWindowDimensions();
  const size = height < MIN_REGULAR_WINDOW_HEIGHT ? CODE_SIZES.compact : CODE_SIZES.regular;

  if (link.length > MAX_LINK_LENGTH) {
    return (
      <Banner
        icon={QrCodeIcon}
        title="Too long for a QR code"
        message="The code would be too fine to scan. Send the link instead."
      />
    );
  }
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label="QR code of the link" style={styles.quietZone}>
        <View style={{ width: size, height: size }}>
          <Suspense>
            <QrCode value={link} size={size} ecl="L" />
          </Suspense>
        </View>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        Scan with a phone that has the app
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  quietZone: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.light.border,
    backgroundColor: COLORS.light.surface,
  },
});
