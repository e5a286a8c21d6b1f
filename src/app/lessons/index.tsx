export { LessonsScreen as default } from '@/features/learn/lessons-screen';
