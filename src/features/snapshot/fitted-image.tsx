import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';

interface FittedImageProps {
  uri: string;
  label: string;
}

/** The whole image with rounded corners, as large as the free space allows. */
export function FittedImage({ uri, label }: FittedImageProps): ReactNode {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  // `contain` alone fits the picture, but leaves the corner radius on the empty margins.
  const size = aspectRatio
    ? { width: Math.min(bounds.width, bounds.height * aspectRatio), aspectRatio }
    : bounds;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
    >
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode={aspectRatio ? 'cover' : 'contain'}
        onLoad={() => Image.getSize(uri, (width, height) => setAspectRatio(width / height))}
        style={[styles.image, size]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: {
    position: 'absolute',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
  },
});
