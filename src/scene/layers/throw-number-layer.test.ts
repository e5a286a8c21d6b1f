import { computePose } from '@/domain/simulation';
import { simulatePattern } from '@test/motion/samples';

import { ThrowNumberLayer } from './throw-number-layer';
import { StageUniforms } from '../shaders/uniforms';

/** Returns the number beside the object thrown on beat 0, or `null` while it is hidden. */
function readFirstLabel(notation, beat) {
  const throwNumbers = new ThrowNumberLayer(new StageUniforms());
  throwNumbers.updateLabels(computePose(simulatePattern(notation), beat), 'ball');
  const [value, , visibility] = throwNumbers.layer.material.uniforms.labels.value;
  return visibility === 1 ? value : null;
}

test.each([
  ['an object in flight', '531', 3, 5],
  ['a 1 that has landed within its beat', '153', 0.9, 1],
  ['a held 2', '234', 0.9, 2],
])('shows the value of %s', (_, notation, beat, expectedValue) => {
  expect(readFirstLabel(notation, beat)).toBe(expectedValue);
});

test('hides the value of a caught object', () => {
  expect(readFirstLabel('531', 4.5)).toBeNull();
});
