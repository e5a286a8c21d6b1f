import { Scene } from 'three';

import { computePose, createPose, type Simulation } from '@/domain/simulation';

import type { Appearance } from './appearance';
import { computeObjectScale } from './camera/object-scale';
import type { Shot, Size } from './camera/shot';
import { StageCamera } from './camera/stage-camera';
import { easeValue } from './easing';
import { createBackdropLayer } from './layers/backdrop-layer';
import { createFigureLayer } from './layers/figure-layer';
import { createFloorSpotLayer } from './layers/floor-spot-layer';
import { countHaloInstances, createHaloLayer, setHaloShape } from './layers/halo-layer';
import { disposeLayer } from './layers/layer';
import { createObjectLayer, setObjectModel } from './layers/object-layer';
import { createReflectionLayer } from './layers/reflection-layer';
import { ThrowNumberLayer } from './layers/throw-number-layer';
import { TraceLayer } from './layers/trace-layer';
import { createFigureRig } from './rig/figure-rig';
import {
  StageUniforms,
  writeCameraUniforms,
  writeColorUniforms,
  writePoseUniforms,
} from './shaders/uniforms';

/** The scene graph and its camera. It needs no GL context. */
export class Stage {
  readonly scene = new Scene();
  readonly camera = new StageCamera();
  private readonly rig = createFigureRig();
  private readonly uniforms = new StageUniforms();
  private readonly objects = createObjectLayer(this.uniforms);
  private readonly floorSpots = createFloorSpotLayer(this.uniforms);
  private readonly traces = new TraceLayer(this.uniforms);
  private readonly halos = createHaloLayer(this.uniforms);
  private readonly throwNumbers = new ThrowNumberLayer(this.uniforms);
  /** In drawing order. Opaque layers go from front to back, so that hidden pixels are not shaded. */
  private readonly layers = [
    this.objects,
    createFigureLayer(this.uniforms),
    createReflectionLayer(this.uniforms),
    createBackdropLayer(this.uniforms),
    this.floorSpots,
    this.traces.layer,
    this.halos,
    this.throwNumbers.layer,
  ];
  private pose = createPose(0);
  private appearance: Appearance | null = null;

  constructor() {
    this.scene.matrixWorldAutoUpdate = false;
    this.scene.add(...this.layers);
  }

  /** Returns whether the lights have yet to reach `lighting`. */
  easeLighting(lighting: Appearance['lighting'], easingRatio: number): boolean {
    const { glowRatio } = this.uniforms;
    const targetRatio = lighting === 'glow' ? 1 : 0;
    glowRatio.value = easeValue(glowRatio.value, targetRatio, easingRatio);
    this.halos.visible = glowRatio.value > 0;
    return glowRatio.value !== targetRatio;
  }

  showBeat(simulation: Simulation, appearance: Appearance, beat: number): void {
    if (appearance !== this.appearance) this.applyAppearance(appearance);
    const { objectCount } = simulation;
    if (this.pose.objects.length !== objectCount) this.pose = createPose(objectCount);
    this.objects.geometry.instanceCount = objectCount;
    this.floorSpots.geometry.instanceCount = objectCount;
    this.halos.geometry.instanceCount = countHaloInstances(appearance.objectType, objectCount);

    const pose = computePose(simulation, beat, this.pose);
    this.rig.applyPose(pose, appearance.objectType);
    writePoseUniforms(this.uniforms, pose, this.rig.skeleton);
    this.traces.updateTraces(simulation, beat, pose, appearance.traceBeats);
    if (appearance.showsThrowNumbers) this.throwNumbers.updateLabels(pose, appearance.objectType);
  }

  frameShot(shot: Shot, viewSize: Size, { objectType }: Appearance): void {
    this.camera.frameShot(shot, viewSize);
    writeCameraUniforms(this.uniforms, this.camera, shot, viewSize);
    this.uniforms.objectScale.value = computeObjectScale(
      objectType,
      this.camera.pointsPerMeter,
      viewSize.height,
    );
  }

  dispose(): void {
    this.layers.forEach(disposeLayer);
    this.throwNumbers.disposeAtlas();
  }

  private applyAppearance(appearance: Appearance): void {
    if (appearance.objectType !== this.appearance?.objectType) {
      setObjectModel(this.objects, appearance.objectType);
      setHaloShape(this.halos, appearance.objectType);
    }
    writeColorUniforms(this.uniforms, appearance);
    this.throwNumbers.layer.visible = appearance.showsThrowNumbers;
    this.appearance = appearance;
  }
}
