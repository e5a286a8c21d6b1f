/** Returns text such as `1,200`. */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns text such as `1 ball` or `1,200 catches`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
