export { encodeGif } from './encode-gif';
export { computeGifTiming, MAX_GIF_BEAT_COUNT } from './timing';
