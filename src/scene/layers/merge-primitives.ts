import { BufferAttribute, Color, InstancedBufferGeometry, Uniform } from 'three';

import { MATERIALS } from '../model/materials';
import type { Primitive } from '../model/primitive';

const MATERIAL_LIST = Object.values(MATERIALS);

/** Vertex shader inputs for the geometry of `mergePrimitives`, with `MATERIAL_UNIFORMS`. */
export const MERGED_INPUTS = /* glsl */ `
  in vec3 position;
  in vec3 normal;
  in float groupIndex;
  in float materialIndex;
  uniform vec3 materialColors[${MATERIAL_LIST.length}];
  uniform vec2 materialFinishes[${MATERIAL_LIST.length}]; // gloss and translucency
  const int OBJECT_SHELL = ${MATERIAL_LIST.indexOf(MATERIALS.objectShell)};
`;

export const MATERIAL_UNIFORMS = {
  materialColors: new Uniform(
    new Float32Array(MATERIAL_LIST.flatMap(({ color }) => new Color(color).toArray())),
  ),
  materialFinishes: new Uniform(
    new Float32Array(MATERIAL_LIST.flatMap(({ gloss, translucency }) => [gloss, translucency])),
  ),
};

/** Merges groups of primitives into one geometry whose vertices name their group and material. */
export function mergePrimitives(groups: Primitive[][]): InstancedBufferGeometry {
  const primitives = groups.flat();
  const vertexCount = primitives.reduce((sum, { positions }) => sum + positions.length / 3, 0);
  const positions = new Float32Array(3 * vertexCount);
  const normals = new Float32Array(3 * vertexCount);
  const groupIndices = new Float32Array(vertexCount);
  const materialIndices = new Float32Array(vertexCount);
  const indices = new Uint16Array(primitives.reduce((sum, part) => sum + part.indices.length, 0));

  let firstVertex = 0;
  let indexCount = 0;
  groups.forEach((group, groupIndex) => {
    for (const primitive of group) {
      const endVertex = firstVertex + primitive.positions.length / 3;
      positions.set(primitive.positions, 3 * firstVertex);
      normals.set(primitive.normals, 3 * firstVertex);
      groupIndices.fill(groupIndex, firstVertex, endVertex);
      materialIndices.fill(MATERIAL_LIST.indexOf(primitive.material), firstVertex, endVertex);
      const primitiveIndices = primitive.indices;
      // Read once: the length of a typed array is a getter call on Hermes.
      const { length } = primitiveIndices;
      for (let index = 0; index < length; index++) {
        indices[indexCount + index] = firstVertex + primitiveIndices[index];
      }
      indexCount += length;
      firstVertex = endVertex;
    }
  });

  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = 1;
  geometry.setAttribute('position', new BufferAttribute(positions, 3));
  geometry.setAttribute('normal', new BufferAttribute(normals, 3));
  geometry.setAttribute('groupIndex', new BufferAttribute(groupIndices, 1));
  geometry.setAttribute('materialIndex', new BufferAttribute(materialIndices, 1));
  return geometry.setIndex(new BufferAttribute(indices, 1));
}
