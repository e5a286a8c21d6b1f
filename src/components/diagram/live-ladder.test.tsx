import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { createDefaultSettings, createSimulation } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { advanceTime } from '@test/render-app';

import { computeLadderScale, NODE_SIZE, TILE_BEAT_COUNT } from './ladder-layout';
import { LiveLadder } from './live-ladder';

const siteswap = requireSiteswap('531');
const simulation = createSimulation(siteswap, createDefaultSettings(siteswap));

async function renderLadder() {
  jest.useFakeTimers();
  const beat = makeMutable(0);
  const onRender = jest.fn();
  render(
    <Profiler id="ladder" onRender={onRender}>
      <LiveLadder
        simulation={simulation}
        colors={simulation.settings.colors}
        beat={beat}
        onScrubStart={jest.fn()}
        onTap={jest.fn()}
      />
    </Profiler>,
  );
  await advanceTime(50);

  async function setBeat(value) {
    beat.set(value);
    await advanceTime(50);
  }
  return { setBeat, onRender: onRender.mockClear() };
}

test.each([5, -2])(
  'the first beat of tile %i is under the playhead when it is thrown',
  async (tileIndex) => {
    const { setBeat } = await renderLadder();

    await setBeat(tileIndex * TILE_BEAT_COUNT);

    expect(getAnimatedStyle(screen.getByTestId(`ladder-tile-${tileIndex}`)).transform).toEqual([
      { translateX: -computeLadderScale(siteswap, NODE_SIZE).originX },
    ]);
  },
);

test('moving within a tile renders nothing', async () => {
  const { setBeat, onRender } = await renderLadder();

  await setBeat(TILE_BEAT_COUNT - 0.5);

  expect(onRender).not.toHaveBeenCalled();
});
