export { ActiveWorkoutScreen as default } from '@/features/workouts/active-workout-screen';
