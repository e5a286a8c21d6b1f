import { Color, MathUtils, type Vector3Tuple } from 'three';

import type { Channel, Keyframe } from './channel';
import { GLB_CLIP_NAME } from './glb-clip';
import { GlbWriter } from './glb-writer';
import type { SurfaceMaterial } from '../model/materials';
import type { Primitive } from '../model/primitive';

export interface ExportedNode {
  name: string;
  parentName: string | null;
  /** For a node without a translation channel. */
  translation?: Vector3Tuple;
  primitives: Primitive[];
}

const ROUGHNESS = { matte: 0.9, glossy: 0.2 };

function listComponents({ x, y, z, w }: Keyframe, path: Channel['path']): number[] {
  return path === 'rotation' ? [x, y, z, w] : [x, y, z];
}

function describeMaterial({ color, gloss }: SurfaceMaterial): object {
  return {
    pbrMetallicRoughness: {
      baseColorFactor: [...new Color(color).toArray(), 1],
      metallicFactor: 0,
      roughnessFactor: MathUtils.lerp(ROUGHNESS.matte, ROUGHNESS.glossy, gloss),
    },
  };
}

function writeGeometry(writer: GlbWriter, { positions, normals, indices }: Primitive): object {
  const options = { componentCount: 3, usage: 'vertices' } as const;
  return {
    attributes: {
      POSITION: writer.addAccessor(positions, { ...options, hasRange: true }),
      NORMAL: writer.addAccessor(normals, options),
    },
    indices: writer.addAccessor(indices, { componentCount: 1, usage: 'indices' }),
  };
}

/** Writes one mesh per node. Geometry that several nodes use is stored once. */
function writeMeshes(writer: GlbWriter, nodes: ExportedNode[]): object {
  const allPrimitives = nodes.flatMap((node) => node.primitives);
  const materials = Array.from(new Set(allPrimitives.map((primitive) => primitive.material)));
  const geometries = new Map<Float32Array, object>();
  for (const primitive of allPrimitives) {
    if (geometries.has(primitive.positions)) continue;
    geometries.set(primitive.positions, writeGeometry(writer, primitive));
  }
  const meshes = nodes.map((node) => ({
    primitives: node.primitives.map(({ positions, material }) => ({
      ...geometries.get(positions),
      material: materials.indexOf(material),
    })),
  }));
  return { meshes, materials: materials.map(describeMaterial) };
}

/** A node's initial transform is the first keyframe of each of its channels. */
function describeHierarchy(nodes: ExportedNode[], channels: Channel[]): object {
  function listChildren(parentName: string | null): number[] | undefined {
    const indices = nodes.flatMap((node, index) => (node.parentName === parentName ? index : []));
    return indices.length > 0 ? indices : undefined;
  }

  return {
    scene: 0,
    scenes: [{ nodes: listChildren(null) }],
    nodes: nodes.map(({ name, translation }, index) => {
      const transform = channels
        .filter(({ nodeIndex }) => nodeIndex === index)
        .map(({ path, keyframes }) => [path, listComponents(keyframes[0], path)]);
      return {
        name,
        mesh: index,
        children: listChildren(name),
        translation,
        ...Object.fromEntries(transform),
      };
    }),
  };
}

function isAnimated({ keyframes }: Channel): boolean {
  const [first] = keyframes;
  return keyframes.some(
    ({ x, y, z, w }) => x !== first.x || y !== first.y || z !== first.z || w !== first.w,
  );
}

function writeSampler(
  writer: GlbWriter,
  { path, keyframes }: Channel,
  secondsPerBeat: number,
): object {
  const times = Float32Array.from(keyframes, ({ beat }) => beat * secondsPerBeat);
  const values = new Float32Array(keyframes.flatMap((keyframe) => listComponents(keyframe, path)));
  const componentCount = values.length / times.length;
  return {
    input: writer.addAccessor(times, { componentCount: 1, usage: 'animation', hasRange: true }),
    output: writer.addAccessor(values, { componentCount, usage: 'animation' }),
    interpolation: 'LINEAR',
  };
}

/** Returns a GLB file of rigid `nodes` with one clip, and yields between short steps. */
export function* serializeGlb(
  nodes: ExportedNode[],
  channels: Channel[],
  secondsPerBeat: number,
): Generator<void, Uint8Array> {
  const writer = new GlbWriter();
  const animatedChannels = channels.filter(isAnimated);
  const samplers: object[] = [];
  for (const channel of animatedChannels) {
    samplers.push(writeSampler(writer, channel, secondsPerBeat));
    yield;
  }
  const targets = animatedChannels.map(({ nodeIndex, path }, sampler) => ({
    sampler,
    target: { node: nodeIndex, path },
  }));
  return writer.createFile({
    ...describeHierarchy(nodes, channels),
    ...writeMeshes(writer, nodes),
    animations: [{ name: GLB_CLIP_NAME, samplers, channels: targets }],
  });
}
