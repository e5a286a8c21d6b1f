import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STAGE_COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';

import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { Text } from './text';
import { createThemedStyles } from './theme';

const HANDLE_HEIGHT = 20;
const STICKY_HEADER_INDICES = [0];
const BACKDROP_OPACITY = 0.6;
const SPRING_CONFIG = { damping: 38, stiffness: 420, mass: 1, overshootClamping: true };
/** A drag must be this far vertical before it is this far horizontal, which leaves sliders usable. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

export interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  /** Called on a drag down, a tap outside or the back button. The sheet stays while `isOpen` does. */
  onClose: () => void;
  /** Explains `title`. */
  message?: string;
  /** Taller content scrolls. Defaults to the height of the safe area. */
  maxHeight?: number;
  /** Turn off to leave the screen behind the sheet at full brightness. */
  isBackdropDimmed?: boolean;
  /** Reports how much of the window's height the open sheet covers. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  ref: Ref<BottomSheet>;
  /** Called when a drag or `close()` has moved the panel out of the window. */
  onOffscreen: () => void;
}

export function SheetPanel({
  ref,
  isOpen,
  onClose,
  onOffscreen,
  title,
  accessory,
  message,
  maxHeight,
  isBackdropDimmed = true,
  onHeightChange,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const animatedIndex = useSharedValue(-1);
  const topInset = insets.top + SPACING.xl;
  const heightLimit = maxHeight ?? height - topInset;

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1) * BACKDROP_OPACITY,
  }));

  function reportHeight(_contentWidth: number, contentHeight: number): void {
    onHeightChange?.(Math.min(contentHeight + HANDLE_HEIGHT, heightLimit));
  }

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      {isBackdropDimmed && <Animated.View style={[styles.backdrop, backdropStyle]} />}
      <Pressable
        role="button"
        aria-label="Close sheet"
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={ref}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SPRING_CONFIG}
        topInset={topInset}
        maxDynamicContentSize={heightLimit}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        keyboardBlurBehavior="restore"
        onClose={onOffscreen}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={STICKY_HEADER_INDICES}
          onContentSizeChange={reportHeight}
        >
          <SheetHeader title={title} accessory={accessory} />
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {message ? (
              <Text color="textSecondary" style={styles.message}>
                {message}
              </Text>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: STAGE_COLORS.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  message: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
}));
