// Constants of the glTF 2.0 specification.
const MAGIC = 0x46546c67;
const VERSION = 2;
const CHUNK_TYPES = { json: 0x4e4f534a, binary: 0x004e4942 };
const COMPONENT_TYPES = { unsignedShort: 5123, float: 5126 };
const BUFFER_TARGETS = { vertices: 34962, indices: 34963, animation: undefined };
const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

interface AccessorOptions {
  componentCount: number;
  usage: keyof typeof BUFFER_TARGETS;
  /** glTF requires the range of positions and of keyframe times. */
  hasRange?: boolean;
}

function alignByteCount(byteCount: number): number {
  return 4 * Math.ceil(byteCount / 4);
}

function computeRange(
  values: Float32Array | Uint16Array,
  componentCount: number,
): { min: number[]; max: number[] } {
  const min: number[] = [];
  const max: number[] = [];
  const { length } = values;
  for (let component = 0; component < componentCount; component++) {
    let minValue = Infinity;
    let maxValue = -Infinity;
    for (let index = component; index < length; index += componentCount) {
      const value = values[index];
      if (value < minValue) minValue = value;
      if (value > maxValue) maxValue = value;
    }
    min.push(minValue);
    max.push(maxValue);
  }
  return { min, max };
}

/** Collects binary data and packs it with a glTF document into one GLB file. */
export class GlbWriter {
  private readonly accessors: object[] = [];
  private readonly bufferViews: object[] = [];
  private readonly segments: { bytes: Uint8Array; byteOffset: number }[] = [];
  private binaryByteCount = 0;

  /** Returns the index of the accessor. */
  addAccessor(values: Float32Array | Uint16Array, options: AccessorOptions): number {
    const { componentCount, usage, hasRange } = options;
    const { byteLength } = values;
    const byteOffset = this.binaryByteCount;
    const index = this.accessors.length;
    const bytes = new Uint8Array(values.buffer, values.byteOffset, byteLength);
    this.segments.push({ bytes, byteOffset });
    this.bufferViews.push({ buffer: 0, byteOffset, byteLength, target: BUFFER_TARGETS[usage] });
    this.accessors.push({
      bufferView: index,
      componentType: COMPONENT_TYPES[values instanceof Float32Array ? 'float' : 'unsignedShort'],
      type: componentCount === 1 ? 'SCALAR' : `VEC${componentCount}`,
      count: values.length / componentCount,
      ...(hasRange && computeRange(values, componentCount)),
    });
    this.binaryByteCount += alignByteCount(byteLength);
    return index;
  }

  /** `content` holds the top-level glTF properties that do not describe binary data. */
  createFile(content: object): Uint8Array {
    const json = new TextEncoder().encode(
      JSON.stringify({
        asset: { version: '2.0' },
        ...content,
        accessors: this.accessors,
        bufferViews: this.bufferViews,
        buffers: [{ byteLength: this.binaryByteCount }],
      }),
    );
    const jsonStart = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
    const jsonEnd = jsonStart + alignByteCount(json.length);
    const binaryStart = jsonEnd + CHUNK_HEADER_BYTES;
    const file = new Uint8Array(binaryStart + this.binaryByteCount);

    const words = new Uint32Array(file.buffer);
    words.set([MAGIC, VERSION, file.length, jsonEnd - jsonStart, CHUNK_TYPES.json]);
    words.set([this.binaryByteCount, CHUNK_TYPES.binary], jsonEnd / words.BYTES_PER_ELEMENT);
    file.fill(' '.charCodeAt(0), jsonStart, jsonEnd).set(json, jsonStart);
    for (const { bytes, byteOffset } of this.segments) file.set(bytes, binaryStart + byteOffset);
    return file;
  }
}
