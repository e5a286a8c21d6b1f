import type { TextRange } from '@/domain/siteswap';

interface TextSegment {
  readonly text: string;
  readonly isMarked: boolean;
}

/** Splits `text` into alternating unmarked and marked runs. `ranges` may overlap, in any order. */
export function splitMarkedText(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const isMarkedByIndex = new Array<boolean>(text.length).fill(false);
  for (const { start, end } of ranges) isMarkedByIndex.fill(true, start, end);

  const segments: TextSegment[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end++) {
    if (isMarkedByIndex[end] === isMarkedByIndex[start]) continue;
    segments.push({ text: text.slice(start, end), isMarked: isMarkedByIndex[start] });
    start = end;
  }
  return segments;
}
