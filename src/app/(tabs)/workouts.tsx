export { WorkoutsScreen as default } from '@/features/workouts/history/workouts-screen';
