import type { ReactNode } from 'react';

import { RenameSheet } from '@/features/favorites/rename-sheet';
import { RootLayout } from '@/features/shell/root-layout';

export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';

/** Keeps the tabs under a screen that a link opens from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

export default function Layout(): ReactNode {
  return (
    <RootLayout>
      <RenameSheet />
    </RootLayout>
  );
}
