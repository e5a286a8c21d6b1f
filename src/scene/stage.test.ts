import { Stage } from './stage';

const UNIFORM_PATTERN = /uniform (\w+) \w+(?:\[(\d+)\])?;/g;

/** Counts every declared uniform, as a driver would that packs none and removes no unused one. */
function countUniformVectors(shaderSource) {
  return [...shaderSource.matchAll(UNIFORM_PATTERN)]
    .map(([, type, length = '1']) => (type === 'mat4' ? 4 : 1) * Number(length))
    .reduce((sum, count) => sum + count);
}

test.each([
  ['vertexShader', 256],
  ['fragmentShader', 224],
])('no %s exceeds the %i uniform vectors that OpenGL ES 3.0 guarantees', (shaderKey, maxCount) => {
  const counts = new Stage().scene.children.map(({ material }) =>
    countUniformVectors(material[shaderKey]),
  );

  expect(Math.max(...counts)).toBeLessThanOrEqual(maxCount);
});
