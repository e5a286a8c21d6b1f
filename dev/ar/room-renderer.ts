import {
  Color,
  DirectionalLight,
  Group,
  HemisphereLight,
  type Object3D,
  PerspectiveCamera,
  Raycaster,
  Scene,
  Vector2,
  Vector3,
  type WebGLRenderer,
} from 'three';

import { createWebGlRenderer, type GlContext } from '@/scene';

import { createRoom, createSurfaces, WALL_COLOR } from './room';

interface RoomFrame {
  elapsedSeconds: number;
  modelScale: number;
  isPlaced: boolean;
  hasSurface: boolean;
}

interface Viewpoint {
  position: Vector3;
  target: Vector3;
}

interface RoomRenderer {
  attachContext(gl: GlContext): void;
  showModel(model: Object3D | null): void;
  /** Moves the model to the surface under `x`, `y` in clip space. Returns false without one. */
  placeModel(x: number, y: number): boolean;
  drawFrame(frame: RoomFrame): void;
}

const FIELD_OF_VIEW_DEGREES = 56;
const CAMERA_EASING_PER_SECOND = 7;
/** Of a placed model, in metres. */
const FRAMING = {
  minDistance: 0.2,
  distancePerScale: 4.1,
  targetHeightPerScale: 0.95,
  minElevation: 0.08,
  elevationPerDistance: 0.13,
};
const SCAN_VIEWPOINT: Viewpoint = {
  position: new Vector3(0, 1.6, 2.7),
  target: new Vector3(0, 0.1, -0.2),
};

/** Simulates a user, who moves close to a figurine and away from a full-size juggler. */
function computeViewpoint(modelPosition: Vector3, modelScale: number): Viewpoint {
  const distance = FRAMING.minDistance + FRAMING.distancePerScale * modelScale;
  const target = new Vector3(0, FRAMING.targetHeightPerScale * modelScale, 0).add(modelPosition);
  const elevation = FRAMING.minElevation + FRAMING.elevationPerDistance * distance;
  return { target, position: new Vector3(0, elevation, distance).add(target) };
}

function createLights(): Group {
  const sun = new DirectionalLight('#FFF4E2', 1.7);
  sun.position.set(2.8, 5, 2.6);
  sun.castShadow = true;
  sun.shadow.mapSize.setScalar(2048);
  sun.shadow.radius = 2;
  Object.assign(sun.shadow.camera, { left: -2, right: 2, bottom: -1.8, top: 2.8, far: 12 });
  return new Group().add(sun, new HemisphereLight('#FFFFFF', '#D8C7B2', 1.9));
}

export function createRoomRenderer(): RoomRenderer {
  const surfaces = createSurfaces();
  const modelNode = new Group();
  const scene = new Scene().add(createLights(), modelNode, createRoom(), surfaces);
  scene.background = new Color(WALL_COLOR);
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1, 0.1, 20);
  camera.position.copy(SCAN_VIEWPOINT.position);
  const cameraTarget = SCAN_VIEWPOINT.target.clone();
  let output: { gl: GlContext; renderer: WebGLRenderer } | null = null;

  function moveCamera({ position, target }: Viewpoint, elapsedSeconds: number): void {
    const ratio = 1 - Math.exp(-CAMERA_EASING_PER_SECOND * elapsedSeconds);
    camera.position.lerp(position, ratio);
    camera.lookAt(cameraTarget.lerp(target, ratio));
  }

  return {
    attachContext(gl) {
      output = { gl, renderer: createWebGlRenderer(gl) };
      output.renderer.shadowMap.enabled = true;
      camera.aspect = gl.drawingBufferWidth / gl.drawingBufferHeight;
      camera.updateProjectionMatrix();
    },
    showModel(model) {
      modelNode.clear();
      if (model) modelNode.add(model);
    },
    placeModel(x, y) {
      const raycaster = new Raycaster();
      raycaster.setFromCamera(new Vector2(x, y), camera);
      const hits = surfaces.visible ? raycaster.intersectObject(surfaces) : [];
      if (hits.length > 0) modelNode.position.copy(hits[0].point);
      return hits.length > 0;
    },
    drawFrame({ elapsedSeconds, modelScale, isPlaced, hasSurface }) {
      surfaces.visible = hasSurface && !isPlaced;
      modelNode.visible = isPlaced;
      modelNode.scale.setScalar(modelScale);
      moveCamera(
        isPlaced ? computeViewpoint(modelNode.position, modelScale) : SCAN_VIEWPOINT,
        elapsedSeconds,
      );
      output?.renderer.render(scene, camera);
      output?.gl.endFrameEXP();
    },
  };
}
