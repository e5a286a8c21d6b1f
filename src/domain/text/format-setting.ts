export function formatTempo(bpm: number): string {
  return `${bpm} bpm`;
}

/** Returns text such as `1.0×` or `1.05×`. */
export function formatHeightFactor(heightFactor: number): string {
  return `${heightFactor.toFixed(2).replace(/0$/, '')}×`;
}

export function formatDwellRatio(dwellRatio: number): string {
  return `${dwellRatio.toFixed(2)} beats`;
}
