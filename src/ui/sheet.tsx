import type BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, Linking } from 'react-native';

import { useSheetRegistration } from './sheet-host';
import { SheetPanel, type SheetProps } from './sheet-panel';
import { ColorSchemeContext, useActiveColorScheme } from './theme';
import { useBackHandler } from './use-back-handler';

const UNMOUNT_DELAY_MS = 350;

/**
 * A bottom sheet as tall as its content, drawn above every screen and earlier sheet.
 *
 * `children` mount on opening and unmount after closing, in a portal that has no navigation
 * context and updates one render late. Keep the state of a text field in a component inside the
 * sheet, or its cursor jumps.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const colorScheme = useActiveColorScheme();
  // The portal host renders its nodes as a list without keys.
  const portalKey = useId();
  // The panel slides out with its last content, although the caller may have cleared its data.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && openProps !== props) setOpenProps(props);
  const isClosing = !isOpen && openProps !== null;
  const panelRef = useRef<BottomSheet>(null);
  const [dragDownCount, setDragDownCount] = useState(0);

  useBackHandler(isOpen, onClose);
  useSheetRegistration(isOpen);

  // Also runs after each drag down, which is undone when `onClose` leaves `isOpen` true.
  useEffect(() => {
    if (isOpen) panelRef.current?.expand();
    else panelRef.current?.close();
  }, [isOpen, dragDownCount]);

  useEffect(() => {
    if (!isOpen) return undefined;
    // The screen that a link or a widget opens would otherwise appear under this sheet.
    const subscription = Linking.addEventListener('url', () => onClose());
    return () => subscription.remove();
  }, [isOpen, onClose]);

  useEffect(() => {
    if (isOpen || isClosing) Keyboard.dismiss();
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => setOpenProps(null), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isClosing]);

  function handleOffscreen(): void {
    if (!isOpen) return;
    onClose();
    setDragDownCount((count) => count + 1);
  }

  if (!openProps) return null;
  return (
    <Portal>
      <ColorSchemeContext key={portalKey} value={colorScheme}>
        <SheetPanel {...openProps} ref={panelRef} isOpen={isOpen} onOffscreen={handleOffscreen} />
      </ColorSchemeContext>
    </Portal>
  );
}
