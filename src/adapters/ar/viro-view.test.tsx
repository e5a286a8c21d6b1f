import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Euler, MathUtils, Vector3 } from 'three';

import { installViroNativeModules } from '@test/mocks/viro-native-modules';

import { createArService } from './ar-service';

const { arModule, materialManager } = installViroNativeModules();
const { ArView } = createArService();

const CLICKED_STATE = 3;
const TABLE = {
  anchorId: 'table',
  type: 'plane',
  alignment: 'Horizontal',
  vertices: [
    [0, 0, 1],
    [1, 0, 2],
    [0, 0, 3],
  ],
};

/** Renders Viro's real components, so that tests see the props that reach its native views. */
async function renderView(propOverrides = {}) {
  const props = {
    ref: createRef(),
    modelUri: 'file:///cache/1.glb',
    modelScale: 1,
    isPlaced: false,
    isPlaying: false,
    onTrackingChange: jest.fn(),
    onSurfaceChange: jest.fn(),
    onPlace: jest.fn(),
    onModelLoad: jest.fn(),
    onModelError: jest.fn(),
    onClipStart: jest.fn(),
    ...propOverrides,
  };
  render(<ArView {...props} />);
  await act(() => import('./viro-view'));
  return { props, changeProps: (changes) => screen.update(<ArView {...props} {...changes} />) };
}

function getNativeProps(viewName) {
  return screen.UNSAFE_getAllByType(viewName)[0].props;
}

function emitNativeEvent(viewName, eventName, nativeEvent = {}) {
  act(() => getNativeProps(viewName)[eventName]({ nativeEvent }));
}

function emitAnchorFound(anchor) {
  emitNativeEvent('VRTARScene', 'onAnchorFoundViro', { anchor });
}

afterEach(() => jest.clearAllMocks());

describe('privacy', () => {
  test('both cloud providers are disabled', async () => {
    await renderView();
    expect(getNativeProps('VRTARSceneNavigator')).toMatchObject({
      cloudAnchorProvider: 'none',
      geospatialAnchorProvider: 'none',
    });
  });

  test('mounting sends no request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();
    await renderView();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  // When an upgrade fails this test, call `ViroTelemetry.setEnabled(false)` before mounting.
  test('the installed Viro has no telemetry export', async () => {
    const exportNames = Object.keys(await import('@reactvision/react-viro'));
    expect(exportNames.filter((name) => /telemetry/i.test(name))).toEqual([]);
  });
});

describe('surfaces', () => {
  test('only horizontal planes are detected', async () => {
    await renderView();
    expect(getNativeProps('VRTARScene').anchorDetectionTypes).toEqual(['planesHorizontal']);
  });

  test('a plane is reported from its detection until its removal', async () => {
    const { props } = await renderView();
    emitAnchorFound(TABLE);
    emitNativeEvent('VRTARScene', 'onAnchorRemovedViro', { anchor: TABLE });
    expect(props.onSurfaceChange.mock.calls).toEqual([[false], [true], [false]]);
  });

  test.each([
    { alignment: 'HorizontalDownward' },
    { classification: 'Ceiling' },
    { vertices: [] },
    { type: 'anchor' },
  ])('an anchor with %j is not a surface', async (fields) => {
    const { props } = await renderView();
    emitAnchorFound({ ...TABLE, ...fields });
    expect(props.onSurfaceChange).not.toHaveBeenCalledWith(true);
  });

  test("the highlight lies on the plane's latest boundary", async () => {
    await renderView();
    emitAnchorFound({ ...TABLE, vertices: [] });
    emitNativeEvent('VRTARScene', 'onAnchorUpdatedViro', { anchor: TABLE });
    const { vertices, rotation } = getNativeProps('VRTPolygon');
    const euler = new Euler(...rotation.map(MathUtils.degToRad));
    const errors = vertices.map(([x, y], index) =>
      new Vector3(x, y, 0).applyEuler(euler).distanceTo(new Vector3(...TABLE.vertices[index])),
    );
    expect(Math.max(...errors)).toBeCloseTo(0);
  });

  test('the material of the highlight is registered again on a second mount', async () => {
    await renderView();
    screen.unmount();
    materialManager.setJSMaterials.mockClear();
    await renderView();
    emitAnchorFound(TABLE);
    const registeredNames = Object.keys(materialManager.setJSMaterials.mock.lastCall[0]);
    expect(registeredNames).toEqual(getNativeProps('VRTPolygon').materials);
  });

  test('a tap places the model there, facing the camera', async () => {
    const { props } = await renderView();
    emitAnchorFound(TABLE);
    emitNativeEvent('VRTARScene', 'onCameraTransformUpdateViro', { cameraTransform: [3, 0, -2] });
    emitNativeEvent('VRTPolygon', 'onClickViro', {
      clickState: CLICKED_STATE,
      position: [1, -1, -2],
    });
    expect(getNativeProps('VRTViewContainer')).toMatchObject({
      position: [1, -1, -2],
      rotation: [0, 90, 0],
    });
    expect(props.onPlace).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [3, 1, 'normal'],
  [2, 2, 'excessive-motion'],
  [2, 3, 'insufficient-features'],
  [2, 1, 'unavailable'],
  [1, 1, 'unavailable'],
])('tracking state %d with reason %d is %s', async (state, reason, expected) => {
  const { props } = await renderView();
  emitNativeEvent('VRTARScene', 'onTrackingUpdatedViro', { state, reason });
  expect(props.onTrackingChange).toHaveBeenCalledWith(expected);
});

describe('model', () => {
  test.each([true, false])('loops the named clip with run %s', async (isPlaying) => {
    await renderView({ isPlaying });
    expect(getNativeProps('VRT3DObject')).toMatchObject({
      type: 'GLB',
      source: { uri: 'file:///cache/1.glb' },
      animation: { name: 'juggle', loop: true, run: isPlaying },
    });
  });

  test.each([
    ['onLoadEndViro', 'onModelLoad'],
    ['onErrorViro', 'onModelError'],
    ['onAnimationStartViro', 'onClipStart'],
  ])('%s calls %s', async (eventName, callbackName) => {
    const { props } = await renderView();
    emitNativeEvent('VRT3DObject', eventName);
    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  test('a new file gets a new native view', async () => {
    const { changeProps } = await renderView();
    const firstInstance = screen.UNSAFE_getByProps({ type: 'GLB' }).instance;
    changeProps({ modelUri: 'file:///cache/2.glb' });
    expect(screen.UNSAFE_getByProps({ type: 'GLB' }).instance === firstInstance).toBe(false);
  });

  test('the shadow frustum shrinks with the model', async () => {
    const { changeProps } = await renderView();
    const fullSize = getNativeProps('VRTDirectionalLight').shadowOrthographicSize;
    changeProps({ modelScale: 0.25 });
    expect(getNativeProps('VRTDirectionalLight').shadowOrthographicSize).toBe(fullSize / 4);
  });
});

describe('captureImage', () => {
  test.each([
    ['/private/tmp/viro_media/ar-snapshot.png', 'png'],
    ['/storage/files/Pictures/ar-snapshot.jpg', 'jpeg'],
  ])('converts the path %s to a %s file URI', async (url, format) => {
    arModule.takeScreenshot.mockResolvedValue({ success: true, url, errorCode: -1 });
    const { props } = await renderView();
    await expect(props.ref.current.captureImage()).resolves.toEqual({
      fileUri: `file://${url}`,
      format,
    });
  });

  test('does not save to the camera roll', async () => {
    arModule.takeScreenshot.mockResolvedValue({ success: true, url: '/a.png', errorCode: -1 });
    const { props } = await renderView();
    await props.ref.current.captureImage();
    const [, , savesToCameraRoll] = arModule.takeScreenshot.mock.lastCall;
    expect(savesToCameraRoll).toBe(false);
  });

  test('rejects when Viro resolves with a failure', async () => {
    arModule.takeScreenshot.mockResolvedValue({ success: false, url: null, errorCode: 3 });
    const { props } = await renderView();
    await expect(props.ref.current.captureImage()).rejects.toThrow('errorCode 3');
  });
});
