import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Simulation } from '@/domain/simulation';
import { createStageRenderer } from '@/scene';
import type { Appearance, CameraView, Insets, Size, StageRenderer } from '@/scene';
import type { SceneRecording } from '@/state/share-request';

import type { BeatClock } from '../player/use-beat-clock';

/** The time step of the first frame after an idle period. */
const NOMINAL_FRAME_MS = 1000 / 60;

/** Each field is passed to the renderer again only when its identity changes. */
export interface SceneContent {
  simulation: Simulation;
  appearance: Appearance;
  insets: Insets;
  cameraView: CameraView;
}

interface SceneControllerOptions {
  clock: Pick<BeatClock, 'getBeat' | 'isRunning'>;
  /** Makes the camera jump instead of easing. */
  isMotionReduced: boolean;
  onFailure(error: unknown): void;
}

export interface SceneController extends Pick<StageRenderer, 'orbitBy' | 'zoomBy'> {
  /** Replaces the previous context, as Android requires whenever it recreates the surface. */
  attachContext(gl: ExpoWebGLRenderingContext, viewSize: Size): void;
  detachContext(): void;
  setContent(content: SceneContent): void;
  /** A hidden scene makes no GL calls. */
  setVisible(isVisible: boolean): void;
  drawFrame(): void;
  resetCamera(): void;
  startRecording(colors: readonly string[]): SceneRecording;
}

function applyChanges(
  renderer: StageRenderer,
  previous: Partial<SceneContent>,
  next: SceneContent,
): void {
  if (next.simulation !== previous.simulation) renderer.setSimulation(next.simulation);
  if (next.appearance !== previous.appearance) renderer.setAppearance(next.appearance);
  if (next.insets !== previous.insets) renderer.setInsets(next.insets);
  if (next.cameraView !== previous.cameraView) renderer.setCameraView(next.cameraView);
}

/** Android destroys the context of a covered view without an event; its methods then return nothing. */
function isContextDestroyed(gl: ExpoWebGLRenderingContext): boolean {
  return gl.getParameter(gl.VERSION) === undefined;
}

/** Owns the renderer of one GL view and decides when it draws. */
export function createSceneController(options: SceneControllerOptions): SceneController {
  const { clock, isMotionReduced, onFailure } = options;
  let surface: { gl: ExpoWebGLRenderingContext; viewSize: Size } | null = null;
  let renderer: StageRenderer | null = null;
  let content: SceneContent | null = null;
  let appliedContent: Partial<SceneContent> = {};
  let isVisible = false;
  let isRecording = false;
  let frameRequestId: number | null = null;
  let previousFrameMs: number | null = null;

  /** Returns the renderer, updated to `nextContent`, or `null` while GL must not be called. */
  function prepareRenderer(nextContent: SceneContent | null): StageRenderer | null {
    if (!isVisible || !surface || !nextContent) return null;
    if (!renderer && isContextDestroyed(surface.gl)) return null;
    renderer ??= createStageRenderer(surface.gl, surface.viewSize);
    applyChanges(renderer, appliedContent, nextContent);
    appliedContent = nextContent;
    return renderer;
  }

  function cancelFrameRequest(): void {
    if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
    frameRequestId = null;
  }

  /** A running clock draws on its next tick, so only a stopped one needs a request. */
  function requestFrame(): void {
    if (isVisible && surface && !clock.isRunning()) {
      frameRequestId ??= requestAnimationFrame(drawFrame);
    }
  }

  function drawFrame(): void {
    cancelFrameRequest();
    if (isRecording) return;
    const nowMs = performance.now();
    const deltaMs = previousFrameMs === null ? NOMINAL_FRAME_MS : nowMs - previousFrameMs;
    const deltaSeconds = isMotionReduced ? Infinity : deltaMs / 1000;
    try {
      const isEasing = prepareRenderer(content)?.renderFrame(clock.getBeat(), deltaSeconds);
      previousFrameMs = isEasing ? nowMs : null;
      if (isEasing) requestFrame();
    } catch (error) {
      surface = null;
      onFailure(error);
    }
  }

  function detachContext(): void {
    cancelFrameRequest();
    renderer?.dispose();
    renderer = null;
    surface = null;
    appliedContent = {};
  }

  function startRecording(colors: readonly string[]): SceneRecording {
    const recordedContent = content && {
      ...content,
      appearance: { ...content.appearance, colors },
    };
    isRecording = true;
    return {
      readFramePixels(...parameters) {
        const activeRenderer = prepareRenderer(recordedContent);
        if (!activeRenderer) throw new Error('readFramePixels requires a visible scene');
        return activeRenderer.readFramePixels(...parameters);
      },
      stopRecording() {
        isRecording = false;
        requestFrame();
      },
    };
  }

  return {
    detachContext,
    drawFrame,
    startRecording,
    attachContext(gl, viewSize) {
      detachContext();
      surface = { gl, viewSize };
      requestFrame();
    },
    setContent(nextContent) {
      content = nextContent;
      requestFrame();
    },
    setVisible(nextIsVisible) {
      isVisible = nextIsVisible;
      requestFrame();
    },
    orbitBy(deltaX, deltaY) {
      renderer?.orbitBy(deltaX, deltaY);
      requestFrame();
    },
    zoomBy(scaleChange) {
      renderer?.zoomBy(scaleChange);
      requestFrame();
    },
    resetCamera() {
      appliedContent = { ...appliedContent, cameraView: undefined };
      requestFrame();
    },
  };
}
