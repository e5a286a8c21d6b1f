import { router } from 'expo-router';

export function openActiveWorkout(): void {
  router.navigate('/active-workout');
}
