import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('Sheet requires a SheetHost ancestor');

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
