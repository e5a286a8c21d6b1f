export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

/** Keeps the tabs under a screen that a link opens from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };
