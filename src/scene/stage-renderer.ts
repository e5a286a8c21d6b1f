import type { Simulation } from '@/domain/simulation';

import type { Appearance } from './appearance';
import { CameraControls } from './camera/camera-controls';
import { applyInsets } from './camera/framing';
import { NO_INSETS, type CameraView, type Insets, type Size } from './camera/shot';
import { computeEasingRatio } from './easing';
import { FrameReader } from './frame-reader';
import { Stage } from './stage';
import { createWebGlRenderer, type GlContext } from './webgl-renderer';

export interface StageRenderer {
  /** The camera eases to the bounds of the new pattern. */
  setSimulation(simulation: Simulation): void;
  setAppearance(appearance: Appearance): void;
  /** Sets the margins of the view that controls cover, in points. The camera eases clear of them. */
  setInsets(insets: Insets): void;
  /** Also resets the orbit and the zoom. */
  setCameraView(view: CameraView): void;
  orbitBy(deltaXPoints: number, deltaYPoints: number): void;
  zoomBy(scaleChange: number): void;
  /**
   * Draws and presents a frame, once the simulation and the appearance are set. Returns whether
   * the camera or the lights are still easing. The first frame, and one with `deltaSeconds` of
   * `Infinity`, skips the easing.
   */
  renderFrame(beat: number, deltaSeconds: number): boolean;
  /**
   * Renders `beat` offscreen, framed for `size` and `insets` in pixels, with the orbit and the
   * colours of the screen. Returns opaque RGBA pixels, top row first.
   */
  readFramePixels(beat: number, size: Size, insets?: Insets): Uint8Array;
  dispose(): void;
}

/** `viewSize` is in layout points and is fixed, like the drawing buffer of `gl`. */
export function createStageRenderer(gl: GlContext, viewSize: Size): StageRenderer {
  const renderer = createWebGlRenderer(gl);
  const stage = new Stage();
  const controls = new CameraControls(viewSize);
  const frameReader = new FrameReader();
  let simulation: Simulation | null = null;
  let appearance: Appearance | null = null;
  let isFirstFrame = true;

  return {
    setSimulation(nextSimulation) {
      simulation = nextSimulation;
      controls.setBounds(nextSimulation.bounds);
    },
    setAppearance(nextAppearance) {
      appearance = nextAppearance;
    },
    setInsets: (insets) => controls.setInsets(insets),
    setCameraView: (view) => controls.setView(view),
    orbitBy: (deltaXPoints, deltaYPoints) => controls.orbitBy(deltaXPoints, deltaYPoints),
    zoomBy: (scaleChange) => controls.zoomBy(scaleChange),
    renderFrame(beat, deltaSeconds) {
      if (!simulation || !appearance) return false;
      const easingRatio = isFirstFrame ? 1 : computeEasingRatio(deltaSeconds);
      isFirstFrame = false;
      const isCameraEasing = controls.easeShot(easingRatio);
      const isLightingEasing = stage.easeLighting(appearance.lighting, easingRatio);
      stage.frameShot(controls.shot, viewSize, appearance);
      stage.showBeat(simulation, appearance, beat);
      renderer.render(stage.scene, stage.camera);
      gl.endFrameEXP();
      return isCameraEasing || isLightingEasing;
    },
    readFramePixels(beat, size, insets = NO_INSETS) {
      if (!simulation || !appearance) {
        throw new Error('readFramePixels requires setSimulation and setAppearance first');
      }

      stage.easeLighting(appearance.lighting, 1);
      stage.frameShot(applyInsets(controls.targetShot, size, insets), size, appearance);
      stage.showBeat(simulation, appearance, beat);
      return frameReader.readPixels(renderer, stage, size);
    },
    dispose() {
      stage.dispose();
      frameReader.dispose();
      renderer.dispose();
    },
  };
}
