import { validateBytes } from 'gltf-validator';
import { AnimationMixer, Box3, LoopOnce, Quaternion, Vector3 } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { BODY, CLUB, computePose, listOrbitColors, OBJECT_TYPES } from '@/domain/simulation';
import { listBeats, simulatePattern } from '@test/motion/samples';

import { exportGlb } from './export-glb';
import { findGlbLoop, GLB_CLIP_NAME } from './glb-clip';
import { HAND } from '../model/proportions';
import { GRIPS } from '../rig/grips';

const TOLERANCE_METERS = 0.01;

/** A prime, so that the samples fall between keyframes. */
const SAMPLE_COUNT = 397;

/** Its colours take 150 beats to return. */
const LONG_CYCLE_NOTATION = '97996';

async function loadExport(notation, settingOverrides, options) {
  const simulation = simulatePattern(notation, settingOverrides);
  const { siteswap, settings } = simulation;
  const bytes = await exportGlb(siteswap, settings, options);
  const { scene, animations, parser } = await new GLTFLoader().parseAsync(bytes.buffer, '');
  const mixer = new AnimationMixer(scene);
  const action = mixer.clipAction(animations[0]).setLoop(LoopOnce, 1);
  action.clampWhenFinished = true;
  return {
    simulation,
    bytes,
    scene,
    animations,
    json: parser.json,
    beatCount: findGlbLoop(siteswap, settings).beatCount,
    objectNodes: settings.colors.map((_, index) => scene.getObjectByName(`object${index}`)),
    seekBeat(beat) {
      action.reset().play();
      mixer.setTime((beat * 60) / settings.bpm);
    },
  };
}

function getShellColor(objectNode) {
  const { material } = objectNode.getObjectByProperty('isMesh', true);
  return `#${material.color.getHexString().toUpperCase()}`;
}

/** Returns the largest of the distances that `listErrors` finds over the whole clip. */
function measureMaxError({ simulation, beatCount, seekBeat }, listErrors) {
  const errors = listBeats(beatCount, SAMPLE_COUNT).flatMap((beat) => {
    seekBeat(beat);
    return listErrors(computePose(simulation, beat));
  });
  return Math.max(...errors);
}

/** Returns how far any object ends from the start of an object of its colour. */
function measureLoopGap({ objectNodes, beatCount, seekBeat }) {
  seekBeat(0);
  const starts = objectNodes.map((node) => [getShellColor(node), node.position.clone()]);
  seekBeat(beatCount);
  const gaps = objectNodes.map((node) => {
    const candidates = starts.filter(([color]) => color === getShellColor(node));
    return Math.min(...candidates.map(([, position]) => position.distanceTo(node.position)));
  });
  return Math.max(...gaps);
}

describe.each([
  ...['531', '(4,2x)*', '[54][22]2'].flatMap((notation) =>
    OBJECT_TYPES.map((objectType) => [notation, { objectType }]),
  ),
  ['3', { handStyle: 'mills-mess' }],
  ['f1', { objectType: 'club', dwellRatio: 0.2, heightFactor: 2 }],
  [LONG_CYCLE_NOTATION, {}],
  // The largest files: the most throws a beat at the longest odd period, and the longest clip.
  ['[33333]^255', { objectType: 'club', heightFactor: 2, dwellRatio: 0.8, handStyle: 'overhead' }],
  ['(fd^63)e', { objectType: 'club', heightFactor: 2, dwellRatio: 0.2, handStyle: 'mills-mess' }],
])('the GLB of %s with %j', (notation, settingOverrides) => {
  let model;

  beforeAll(async () => {
    model = await loadExport(notation, settingOverrides);
  });

  test('passes the glTF validator without errors or warnings', async () => {
    const { issues } = await validateBytes(model.bytes);

    expect(issues.messages.filter(({ severity }) => severity <= 1)).toEqual([]);
  });

  test('is smaller than 3 MB', () => {
    expect(model.bytes.length).toBeLessThan(3_000_000);
  });

  test('moves every object within 1 cm of computePose', () => {
    const maxError = measureMaxError(model, ({ objects }) =>
      objects.map(({ position }, index) => model.objectNodes[index].position.distanceTo(position)),
    );

    expect(maxError).toBeLessThan(TOLERANCE_METERS);
  });

  test('turns every object within 1 cm of computePose at the distance of a club knob', () => {
    const maxAngle = measureMaxError(model, ({ objects }) =>
      objects.map(({ rotation }, index) =>
        new Quaternion().copy(rotation).angleTo(model.objectNodes[index].quaternion),
      ),
    );

    expect(maxAngle * CLUB.knobDistance).toBeLessThan(TOLERANCE_METERS);
  });

  test('moves both grip points within 1 cm of computePose', () => {
    const { wristDistance, palmDistance } = GRIPS[model.simulation.settings.objectType];
    const gripPoint = new Vector3(0, wristDistance, palmDistance + HAND.palmHalfThickness);

    const maxError = measureMaxError(model, ({ hands }) =>
      Object.entries(hands).map(([hand, { position }]) =>
        model.scene
          .getObjectByName(`${hand}Hand`)
          .localToWorld(gripPoint.clone())
          .distanceTo(position),
      ),
    );

    expect(maxError).toBeLessThan(TOLERANCE_METERS);
  });

  test('ends with every colour at its starting position', () => {
    expect(measureLoopGap(model)).toBeLessThan(1e-4);
  });
});

describe('exportGlb', () => {
  const { siteswap, settings } = simulatePattern('3');

  afterEach(() => jest.restoreAllMocks());

  test('is exported by the scene index without evaluating the exporter', () => {
    const evaluateExporter = jest.fn();
    jest.doMock('./build-glb', evaluateExporter);

    jest.isolateModules(() => jest.requireActual('../index'));

    jest.dontMock('./build-glb');
    expect(evaluateExporter).not.toHaveBeenCalled();
  });

  test('writes one named clip', async () => {
    const { animations } = await loadExport('3');

    expect(animations.map(({ name }) => name)).toEqual([GLB_CLIP_NAME]);
  });

  test('ends every channel at the same time', async () => {
    const { animations } = await loadExport('40');

    expect(new Set(animations[0].tracks.map(({ times }) => times.at(-1))).size).toBe(1);
  });

  test('writes no vertex colours', async () => {
    const { json } = await loadExport('3');

    const primitives = json.meshes.flatMap((mesh) => mesh.primitives);
    const attributeNames = primitives.flatMap(({ attributes }) => Object.keys(attributes));
    expect(new Set(attributeNames)).toEqual(new Set(['POSITION', 'NORMAL']));
  });

  test('stands the juggler on the origin at life size', async () => {
    const { scene } = await loadExport('1');

    const { min, max } = new Box3().setFromObject(scene, true);
    expect(min.y).toBeCloseTo(0);
    expect(Math.abs(max.y - BODY.height)).toBeLessThan(0.1);
  });

  test('keeps the chosen colours when their cycle is short', async () => {
    const colors = ['#112233', '#FF8A3D', '#F1F5F9'];

    const { objectNodes } = await loadExport('3', { colors });

    expect(objectNodes.map(getShellColor)).toEqual(colors);
  });

  test('colours by orbit when the cycle of the chosen colours is long', async () => {
    const { objectNodes, simulation } = await loadExport(LONG_CYCLE_NOTATION);

    expect(objectNodes.map(getShellColor)).toEqual(listOrbitColors(simulation.siteswap));
  });

  test.each([
    [1, 6],
    [0.25, 24],
  ])('at speed %d makes 12 beats at 120 bpm last %d seconds', async (speed, expectedSeconds) => {
    const { animations } = await loadExport('3', { bpm: 120 }, { speed });

    expect(animations[0].duration).toBeCloseTo(expectedSeconds);
  });

  test('rejects a speed of 0', async () => {
    await expect(exportGlb(siteswap, settings, { speed: 0 })).rejects.toThrow(
      'speed must be greater than 0, received 0',
    );
  });

  test('yields to a timer that aborts it', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(exportGlb(siteswap, settings, { signal: controller.signal })).rejects.toThrow(
      'aborted',
    );
  });
});
