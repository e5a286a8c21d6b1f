export { AnimationScreen as default } from '@/features/animation/animation-screen';
