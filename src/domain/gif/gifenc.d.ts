/** The part of gifenc 1.0 that the app uses. The package publishes no types. */
declare module 'gifenc' {
  export type Palette = [red: number, green: number, blue: number][];

  interface FrameOptions {
    /** The global color table. Required in the first frame. */
    palette?: Palette;
    /** In milliseconds, rounded to a multiple of 10. */
    delay?: number;
    transparent?: boolean;
    transparentIndex?: number;
    dispose?: number;
  }

  interface Encoder {
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytesView(): Uint8Array;
  }

  export function GIFEncoder(): Encoder;
  /** Reads all of `pixels.buffer`, whatever the offset and length of `pixels`. */
  export function quantize(pixels: Uint8Array, maxColorCount: number): Palette;
}
