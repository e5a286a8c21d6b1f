import { test as base, expect } from '@playwright/test';

import { emulateFontScale } from './large-text';

/** WebGL 2 methods that expo-gl declares with `UNIMPL_NATIVE_METHOD`. */
const UNIMPLEMENTED_GL_METHODS = `clientWaitSync compressedTexImage2D compressedTexImage3D
  compressedTexSubImage2D compressedTexSubImage3D deleteSync fenceSync
  getActiveUniformBlockParameter getBufferSubData getFramebufferAttachmentParameter
  getRenderbufferParameter getSyncParameter getTexParameter getUniform getVertexAttrib
  getVertexAttribOffset isSync renderbufferStorageMultisample waitSync`.split(/\s+/);

const SAFE_AREA_INSETS_BY_WIDTH = {
  320: { top: 20 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
  844: { left: 47, right: 47, bottom: 21 },
};

/** Software WebGL would otherwise occupy every core and starve the test. */
const FRAME_INTERVAL_MS = 100;

/** Enough for a sheet's spring and the camera's easing, which limit their time step per frame. */
const TRANSITION_FRAME_COUNT = 10;

function throwOnGlMethods(methodNames) {
  for (const methodName of methodNames) {
    WebGL2RenderingContext.prototype[methodName] = () => {
      const error = new Error(`expo-gl does not implement ${methodName}`);
      reportError(error);
      throw error;
    };
  }
}

function throttleAnimationFrames(intervalMs) {
  const requestNativeFrame = window.requestAnimationFrame;
  const callbacksById = new Map();
  let lastRequestId = 0;
  window.requestAnimationFrame = (callback) => {
    callbacksById.set(++lastRequestId, callback);
    return lastRequestId;
  };
  window.cancelAnimationFrame = (requestId) => callbacksById.delete(requestId);

  function runFrame() {
    for (const requestId of [...callbacksById.keys()]) {
      const callback = callbacksById.get(requestId);
      callbacksById.delete(requestId);
      callback?.(performance.now());
    }
    setTimeout(() => requestNativeFrame(runFrame), intervalMs);
  }
  runFrame();
}

async function preparePage(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS_BY_WIDTH[page.viewportSize().width],
  });
  // Without Metro's sockets, an edit during the run does not reload the page.
  await page.routeWebSocket(/localhost/, () => {});
  await page.addInitScript(throwOnGlMethods, UNIMPLEMENTED_GL_METHODS);
  await page.addInitScript(throttleAnimationFrames, FRAME_INTERVAL_MS);
}

/** Fails a test on a page error, a logged error, a request that leaves localhost or a missing GL call. */
export const test = base.extend({
  fontScale: [1, { option: true }],
  /** Matches the errors that a test causes on purpose. */
  expectedError: [null, { option: true }],
  page: async ({ page, fontScale, expectedError }, provideFixture) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      if (/^https?:\/\/(?!localhost[:/])/.test(request.url())) faults.push(request.url());
    });
    await preparePage(page);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await provideFixture(page);
    expect(faults.filter((fault) => !expectedError?.test(fault))).toEqual([]);
  },
});

export { expect };

/**
 * Launches the development entry at `path`.
 *
 * @param storedRecords Version 1 records by storage key, written unless the key exists.
 * @param configureServices Runs in the page with the services, before the app reads them.
 */
export async function openApp(
  page,
  { path = '/', storedRecords = {}, configureServices = () => {} } = {},
) {
  await page.addInitScript((recordsByKey) => {
    for (const [key, records] of Object.entries(recordsByKey)) {
      localStorage[key] ??= JSON.stringify({ version: 1, records });
    }
  }, storedRecords);
  await page.addInitScript(`Object.defineProperty(globalThis, 'devServices', {
    configurable: true,
    set(value) {
      Object.defineProperty(globalThis, 'devServices', { value });
      (${configureServices})(value);
    },
  })`);
  await page.goto(path, { timeout: 0 });
  await page.addStyleTag({ content: '[aria-label="Development controls"] { display: none }' });
}

/** Waits for transitions, then writes `screenshots/<project>/<name>.png`. */
export async function captureScreenshot(page, name) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, TRANSITION_FRAME_COUNT);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
