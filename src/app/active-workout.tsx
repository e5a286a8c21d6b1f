export { ActiveWorkoutScreen as default } from '@/features/workouts/active/active-workout-screen';
