export { LinkIntakeScreen as default } from '@/features/link-intake/link-intake-screen';
