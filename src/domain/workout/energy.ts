import { secondsInHour } from 'date-fns/constants';

/** Metabolic equivalent of juggling, in kcal per kilogram per hour. */
const JUGGLING_MET = 4;

export const DEFAULT_BODY_MASS_KG = 70;

/** Returns the estimated energy, rounded to 0.1 kcal. */
export function computeEnergyKcal(activeSeconds: number, bodyMassKg: number): number {
  const kcal = (JUGGLING_MET * bodyMassKg * activeSeconds) / secondsInHour;
  return Math.round(kcal * 10) / 10;
}
