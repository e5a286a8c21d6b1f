import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeGlContext } from '@test/fakes/gl-context';
import { simulatePattern } from '@test/motion/samples';

import { createStageRenderer } from './stage-renderer';

const VIEW_SIZE = { width: 390, height: 844 };
const IMAGE_SIZE = { width: 40, height: 50 };
const FRAME_SECONDS = 1 / 60;
const ALL_LAYERS = { traceBeats: 16, lighting: 'glow', showsThrowNumbers: true };

function showPattern(renderer, notation, overrides = {}) {
  const simulation = simulatePattern(notation, { objectType: overrides.objectType ?? 'ball' });
  const defaults = { traceBeats: 0, showsThrowNumbers: false, followedObjectIndex: null };
  renderer.setSimulation(simulation);
  renderer.setAppearance({ ...simulation.settings, ...defaults, ...overrides });
  return renderer.renderFrame(0, FRAME_SECONDS);
}

function createRenderer() {
  const gl = createFakeGlContext();
  return { gl, renderer: createStageRenderer(gl, VIEW_SIZE) };
}

function countFrameCalls(notation, overrides) {
  const { gl, renderer } = createRenderer();
  showPattern(renderer, notation, overrides);
  Object.assign(gl, { callCount: 0, drawCallCount: 0 });
  renderer.renderFrame(0.05, FRAME_SECONDS);
  return { callCount: gl.callCount, drawCallCount: gl.drawCallCount };
}

function readExpoGlSource(fileName) {
  const packageDirectory = path.dirname(require.resolve('expo-gl/package.json'));
  return readFileSync(path.join(packageDirectory, 'common', fileName), 'utf8');
}

function listExpoGlMethods() {
  return ['EXWebGLMethods.cpp', 'EXWebGLMethodsDraw.cpp', 'EXWebGLMethodsTextures.cpp']
    .map(readExpoGlSource)
    .flatMap((source) => [...source.matchAll(/^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm)])
    .map(([, name]) => name);
}

describe('GL usage', () => {
  test('every method of the fake context is implemented in the native source of expo-gl', () => {
    const nativeMethods = listExpoGlMethods();

    const missingMethods = Object.entries(createFakeGlContext()).filter(
      ([name, value]) => typeof value === 'function' && !nativeMethods.includes(name),
    );

    expect(missingMethods).toEqual([]);
  });

  test('every constant that the renderer reads is defined in the native source of expo-gl', () => {
    const definitions = readExpoGlSource('EXWebGLConstants.def').split('\n');
    const { gl, renderer } = createRenderer();
    showPattern(renderer, '3', ALL_LAYERS);
    renderer.readFramePixels(0, IMAGE_SIZE);

    const missingConstants = Object.getOwnPropertyNames(gl).filter(
      (name) =>
        /^[A-Z]/.test(name) && !definitions.some((line) => line.startsWith(`GL_CONSTANT(${name})`)),
    );

    expect(missingConstants).toEqual([]);
  });

  test('a 3-ball frame with every layer makes at most 150 GL calls', () => {
    expect(countFrameCalls('3', ALL_LAYERS).callCount).toBeLessThanOrEqual(150);
  });

  test('15 objects take as many draw calls as 3', () => {
    const expectedCount = countFrameCalls('3', ALL_LAYERS).drawCallCount;

    expect(countFrameCalls('f', ALL_LAYERS).drawCallCount).toBe(expectedCount);
  });

  test('changing the pattern and the appearance and back keeps the number of resources', () => {
    const { gl, renderer } = createRenderer();
    showPattern(renderer, '3', ALL_LAYERS);
    const expectedCount = gl.liveResourceCount;

    showPattern(renderer, '7', { objectType: 'club', traceBeats: 3 });
    showPattern(renderer, '3', ALL_LAYERS);

    expect(gl.liveResourceCount).toBe(expectedCount);
  });

  test('dispose deletes every resource that drawing and reading created', () => {
    const { gl, renderer } = createRenderer();
    const initialCount = gl.liveResourceCount;
    showPattern(renderer, '3', ALL_LAYERS);
    renderer.readFramePixels(0, IMAGE_SIZE);

    renderer.dispose();

    expect(gl.liveResourceCount).toBeLessThanOrEqual(initialCount);
  });
});

describe('renderFrame', () => {
  test('presents nothing before the simulation and the appearance are set', () => {
    const { gl, renderer } = createRenderer();

    renderer.renderFrame(0, FRAME_SECONDS);

    expect(gl.frameCount).toBe(0);
  });

  test('presents each frame once', () => {
    const { gl, renderer } = createRenderer();

    showPattern(renderer, '3');

    expect(gl.frameCount).toBe(1);
  });

  test('does not ease into the first frame', () => {
    expect(showPattern(createRenderer().renderer, '7', ALL_LAYERS)).toBe(false);
  });

  describe.each([
    ['pattern', (renderer) => renderer.setSimulation(simulatePattern('900'))],
    ['insets', (renderer) => renderer.setInsets({ top: 0, right: 0, bottom: 400, left: 0 })],
    ['view', (renderer) => renderer.setCameraView('juggler')],
    ['lighting', (renderer) => showPattern(renderer, '3', { lighting: 'glow' })],
  ])('after a change of %s', (_, applyChange) => {
    let renderer;

    beforeEach(() => {
      ({ renderer } = createRenderer());
      showPattern(renderer, '3');
      applyChange(renderer);
    });

    test('reports that it is easing', () => {
      expect(renderer.renderFrame(0, FRAME_SECONDS)).toBe(true);
    });

    test('finishes easing within a second', () => {
      const results = Array.from({ length: 60 }, () => renderer.renderFrame(0, FRAME_SECONDS));

      expect(results.at(-1)).toBe(false);
    });

    test('finishes in one frame for an infinite deltaSeconds', () => {
      expect(renderer.renderFrame(0, Infinity)).toBe(false);
    });
  });
});

describe('readFramePixels', () => {
  test('returns four bytes for each pixel', () => {
    const { renderer } = createRenderer();
    showPattern(renderer, '3');

    expect(renderer.readFramePixels(0, IMAGE_SIZE)).toHaveLength(4 * 40 * 50);
  });

  test('presents no frame on screen', () => {
    const { gl, renderer } = createRenderer();
    showPattern(renderer, '3');

    renderer.readFramePixels(0, IMAGE_SIZE);

    expect(gl.frameCount).toBe(1);
  });

  test('throws before the simulation is set', () => {
    expect(() => createRenderer().renderer.readFramePixels(0, IMAGE_SIZE)).toThrow('setSimulation');
  });
});
