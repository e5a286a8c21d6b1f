export { countCharacters, truncateText } from './characters';
export { foldText } from './fold-text';
export { formatCount, formatInteger } from './format-count';
export { formatDay } from './format-day';
export { formatDwellRatio, formatHeightFactor, formatTempo } from './format-setting';
