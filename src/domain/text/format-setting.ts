export function formatTempo(bpm: number): string {
  return `${bpm} bpm`;
}

export function formatHeightFactor(heightFactor: number): string {
  return `${heightFactor.toFixed(2)}×`;
}

export function formatDwellRatio(dwellRatio: number): string {
  return dwellRatio.toFixed(2);
}
