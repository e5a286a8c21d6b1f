import { screen } from '@testing-library/react-native';

import { moveSlider, openAnimation, waitForFrames } from '../flows/animation';
import { glContexts } from '../mocks/gl-view';
import { pressControl } from '../render-app';

const QUARTER_SPEED_STOP_INDEX = 3;

test('acceptance 4: 531 slows to 0.25× and gains trails without a restart', async () => {
  const { scene } = await openAnimation('531');
  const fullSpeedRate = await scene.measureBeatsPerSecond();
  expect(scene.getAppearance().traceBeats).toBe(0);

  await moveSlider('Speed', QUARTER_SPEED_STOP_INDEX);
  await pressControl('Trace', 'switch');
  await waitForFrames();

  expect(screen.getByText('0.25×')).toBeOnTheScreen();
  const measuredSpeed = (await scene.measureBeatsPerSecond()) / fullSpeedRate;
  expect(Math.abs(measuredSpeed - 0.25)).toBeLessThan(0.02);
  expect(scene.getAppearance().traceBeats).toBe(4);
  const drawnBeats = scene.getRenderer().renderFrame.mock.calls.map(([beat]) => beat);
  expect(drawnBeats).toEqual(drawnBeats.toSorted((first, second) => first - second));
  expect(glContexts).toHaveLength(1);
});
