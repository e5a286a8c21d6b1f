export { SavedWorkoutScreen as default } from '@/features/workouts/saved/saved-workout-screen';
