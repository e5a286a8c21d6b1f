import {
  BoxGeometry,
  type BufferGeometry,
  CircleGeometry,
  CylinderGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
  SphereGeometry,
  TorusGeometry,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import { AR_SURFACE_STYLE } from '@/theme/ar-style';

export const WALL_COLOR = '#E9E1D6';

const PLANK_COLORS = ['#C49A6C', '#BD9264', '#C9A173', '#BA8F62', '#C69D6F'];
const PLANK_WIDTH = 0.22;
const PLANK_COUNT = 84;
const WALL_Z = -2.2;
const TABLE = { z: -0.7, height: 0.42, radius: 0.5 };

function createMesh(geometry: BufferGeometry, color: string, position: Vector3Tuple): Mesh {
  const mesh = new Mesh(geometry, new MeshLambertMaterial({ color }));
  mesh.position.set(...position);
  mesh.receiveShadow = true;
  return mesh;
}

function createDisc(radius: number, segmentCount = 64): BufferGeometry {
  return new CircleGeometry(radius, segmentCount).rotateX(-Math.PI / 2);
}

function createFloorAndWall(): Mesh[] {
  const roomWidth = PLANK_COUNT * PLANK_WIDTH;
  const plank = new PlaneGeometry(PLANK_WIDTH, 10).rotateX(-Math.PI / 2);
  const planks = Array.from({ length: PLANK_COUNT }, (_, index) =>
    createMesh(plank, PLANK_COLORS[index % PLANK_COLORS.length], [
      index * PLANK_WIDTH - roomWidth / 2,
      0,
      WALL_Z + 5,
    ]),
  );
  return [
    ...planks,
    createMesh(new PlaneGeometry(roomWidth, 8), WALL_COLOR, [0, 4, WALL_Z]),
    createMesh(new BoxGeometry(roomWidth, 0.1, 0.03), '#FAF7F2', [0, 0.05, WALL_Z]),
    createMesh(new BoxGeometry(0.62, 0.82, 0.04), '#8A6A4A', [-1.15, 1.6, WALL_Z]),
    createMesh(new BoxGeometry(0.56, 0.76, 0.05), '#FAF7F2', [-1.15, 1.6, WALL_Z]),
    createMesh(new CircleGeometry(0.17, 48), '#D98E6B', [-1.15, 1.64, WALL_Z + 0.03]),
    createMesh(createDisc(0.9), '#DDD5C8', [0, 0.004, TABLE.z]),
  ];
}

function createSofa(): Mesh[] {
  const z = WALL_Z + 0.45;
  return [
    createMesh(new RoundedBoxGeometry(1.9, 0.42, 0.75, 3, 0.07), '#93A69B', [0, 0.22, z]),
    createMesh(new RoundedBoxGeometry(1.9, 0.84, 0.24, 3, 0.09), '#879B8F', [0, 0.43, z - 0.28]),
    ...[-1, 1].map((x) =>
      createMesh(new RoundedBoxGeometry(0.2, 0.6, 0.8, 3, 0.08), '#879B8F', [x, 0.31, z]),
    ),
  ];
}

/** The mug and the plant give a figurine its scale. */
function createTable(): Mesh[] {
  const { z, height, radius } = TABLE;
  return [
    createMesh(new CylinderGeometry(radius, radius, 0.03, 64), '#F3ECE0', [0, height - 0.015, z]),
    createMesh(new CylinderGeometry(0.12, 0.2, height - 0.03, 32), '#8A6A4A', [
      0,
      (height - 0.03) / 2,
      z,
    ]),
    createMesh(new CylinderGeometry(0.04, 0.036, 0.095, 32), '#5F83A8', [
      0.19,
      height + 0.047,
      z - 0.26,
    ]),
    createMesh(new TorusGeometry(0.025, 0.007, 12, 24), '#5F83A8', [
      0.235,
      height + 0.05,
      z - 0.26,
    ]),
    createMesh(new CylinderGeometry(0.05, 0.038, 0.08, 32), '#C97F5D', [
      -0.2,
      height + 0.04,
      z - 0.33,
    ]),
    createMesh(new SphereGeometry(0.042).scale(1, 1.7, 1), '#6C9468', [
      -0.2,
      height + 0.11,
      z - 0.33,
    ]),
  ];
}

/** A living room in metres, which stands in for the camera image. */
export function createRoom(): Group {
  const furniture = [...createSofa(), ...createTable()];
  for (const mesh of furniture) mesh.castShadow = true;
  return new Group().add(...furniture, ...createFloorAndWall());
}

/** The highlights of the table and the floor, with the straight edges of detected planes. */
export function createSurfaces(): Group {
  const material = new MeshBasicMaterial({ ...AR_SURFACE_STYLE, transparent: true });
  return new Group().add(
    new Mesh(
      createDisc(TABLE.radius - 0.04, 9).translate(0, TABLE.height + 0.001, TABLE.z),
      material,
    ),
    new Mesh(createDisc(0.38, 9).scale(1.45, 1, 1).translate(0, 0.001, 0.62), material),
  );
}
