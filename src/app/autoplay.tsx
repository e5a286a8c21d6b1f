export { AutoplayScreen as default } from '@/features/autoplay/autoplay-screen';
