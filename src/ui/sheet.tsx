import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { Keyboard, Linking } from 'react-native';

import { useSheetRegistration } from './sheet-host';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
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
export function Sheet(props: SheetPanelProps): ReactNode {
  const { isOpen, onClose } = props;
  const colorScheme = useActiveColorScheme();
  // The portal host renders its nodes as a list without keys.
  const portalKey = useId();
  // The panel slides out with its last content, although the caller may have cleared its data.
  const [openProps, setOpenProps] = useState<SheetPanelProps | null>(null);
  if (isOpen && openProps !== props) setOpenProps(props);
  const isClosing = !isOpen && openProps !== null;

  useBackHandler(isOpen, onClose);
  useSheetRegistration(isOpen);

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

  if (!openProps) return null;
  return (
    <Portal>
      <ColorSchemeContext key={portalKey} value={colorScheme}>
        <SheetPanel {...openProps} isOpen={isOpen} />
      </ColorSchemeContext>
    </Portal>
  );
}
