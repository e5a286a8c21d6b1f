export { SavedWorkoutScreen as default } from '@/features/workouts/saved-workout-screen';
