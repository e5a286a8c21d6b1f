export { countCharacters, truncateText } from './characters';
export { formatCount } from './format-count';
