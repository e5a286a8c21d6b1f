import { MathUtils } from 'three';

/** A polyline in any number of dimensions, with one row per vertex. */
type Table = number[][];

/** The fraction of each adjacent segment that one pass of `roundCorners` cuts from a corner. */
const CORNER_CUT_RATIO = 0.25;

function interpolateRows(first: number[], second: number[], ratio: number): number[] {
  return first.map((value, index) => value + ratio * (second[index] - value));
}

/** Chaikin's algorithm: each pass rounds every corner, keeps both ends and never overshoots. */
export function roundCorners(rows: Table, passCount: number): Table {
  if (passCount === 0) return rows;
  const roundedRows = rows.flatMap((row, index) => {
    if (index === 0 || index === rows.length - 1) return [row];
    return [rows[index - 1], rows[index + 1]].map((neighbor) =>
      interpolateRows(row, neighbor, CORNER_CUT_RATIO),
    );
  });
  return roundCorners(roundedRows, passCount - 1);
}

/** Interpolates the row whose first entry is `key`. `rows` must ascend in that entry. */
export function sampleRows(rows: Table, key: number): number[] {
  let index = 1;
  while (index < rows.length - 1 && rows[index][0] < key) index++;
  const ratio = MathUtils.inverseLerp(rows[index - 1][0], rows[index][0], key);
  return interpolateRows(rows[index - 1], rows[index], MathUtils.clamp(ratio, 0, 1));
}
