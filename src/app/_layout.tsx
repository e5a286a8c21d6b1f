import type { ReactNode } from 'react';

import { RenameSheet } from '@/features/favorites/rename-sheet';
import { ShareSheet } from '@/features/share/share-sheet';
import { RootLayout } from '@/features/shell/root-layout';
import { UnlockSheet } from '@/features/unlock/unlock-sheet';

export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';

/** Keeps the tabs under a screen that a link opens from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

export default function Layout(): ReactNode {
  return (
    <RootLayout>
      <RenameSheet />
      <ShareSheet />
      <UnlockSheet />
    </RootLayout>
  );
}
