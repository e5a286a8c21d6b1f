export { redirectSystemPath } from '@/features/link-intake/redirect-system-path';
