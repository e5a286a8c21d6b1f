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
const ROOM = { width: PLANK_COUNT * PLANK_WIDTH, height: 8, depth: 10 };
const WALL_Z = -2.2;
const TABLE = { z: -0.7, height: 0.42, radius: 0.5, topThickness: 0.03 };
const SURFACE_EDGE_COUNT = 9;
/** Prevents z-fighting between a highlight and its surface. */
const SURFACE_OFFSET = 0.001;

function createMesh(geometry: BufferGeometry, color: string, position: Vector3Tuple): Mesh {
  const mesh = new Mesh(geometry, new MeshLambertMaterial({ color }));
  mesh.position.set(...position);
  mesh.receiveShadow = true;
  return mesh;
}

function createDisc(radius: number, segmentCount = 64): BufferGeometry {
  return new CircleGeometry(radius, segmentCount).rotateX(-Math.PI / 2);
}

function createFloor(): Mesh[] {
  const plankGeometry = new PlaneGeometry(PLANK_WIDTH, ROOM.depth).rotateX(-Math.PI / 2);
  const planks = Array.from({ length: PLANK_COUNT }, (_, index) => {
    const color = PLANK_COLORS[index % PLANK_COLORS.length];
    const x = index * PLANK_WIDTH - ROOM.width / 2;
    return createMesh(plankGeometry, color, [x, 0, WALL_Z + ROOM.depth / 2]);
  });
  const rug = createMesh(createDisc(0.9), '#DDD5C8', [0, 0.004, TABLE.z]);
  return [...planks, rug];
}

function createWall(): Mesh[] {
  const { width, height } = ROOM;
  const wall = createMesh(new PlaneGeometry(width, height), WALL_COLOR, [0, height / 2, 0]);
  const skirting = createMesh(new BoxGeometry(width, 0.1, 0.03), '#FAF7F2', [0, 0.05, 0]);
  return [wall, skirting];
}

function createPainting(): Mesh[] {
  const frame = createMesh(new BoxGeometry(0.62, 0.82, 0.04), '#8A6A4A', [0, 0, 0]);
  const canvas = createMesh(new BoxGeometry(0.56, 0.76, 0.05), '#FAF7F2', [0, 0, 0]);
  const circle = createMesh(new CircleGeometry(0.17, 48), '#D98E6B', [0, 0.04, 0.03]);
  return [frame, canvas, circle];
}

function createSofa(): Mesh[] {
  const seatGeometry = new RoundedBoxGeometry(1.9, 0.42, 0.75, 3, 0.07);
  const backGeometry = new RoundedBoxGeometry(1.9, 0.84, 0.24, 3, 0.09);
  const armGeometry = new RoundedBoxGeometry(0.2, 0.6, 0.8, 3, 0.08);
  return [
    createMesh(seatGeometry, '#93A69B', [0, 0.22, 0]),
    createMesh(backGeometry, '#879B8F', [0, 0.43, -0.28]),
    ...[-1, 1].map((x) => createMesh(armGeometry, '#879B8F', [x, 0.31, 0])),
  ];
}

function createTable(): Mesh[] {
  const { height, radius, topThickness } = TABLE;
  const legHeight = height - topThickness;
  const topGeometry = new CylinderGeometry(radius, radius, topThickness, 64);
  const legGeometry = new CylinderGeometry(0.12, 0.2, legHeight, 32);
  return [
    createMesh(topGeometry, '#F3ECE0', [0, height - topThickness / 2, 0]),
    createMesh(legGeometry, '#8A6A4A', [0, legHeight / 2, 0]),
  ];
}

function createMug(): Mesh[] {
  const body = createMesh(new CylinderGeometry(0.04, 0.036, 0.095, 32), '#5F83A8', [0, 0.047, 0]);
  const handle = createMesh(new TorusGeometry(0.025, 0.007, 12, 24), '#5F83A8', [0.045, 0.05, 0]);
  return [body, handle];
}

function createCactus(): Mesh[] {
  const pot = createMesh(new CylinderGeometry(0.05, 0.038, 0.08, 32), '#C97F5D', [0, 0.04, 0]);
  const stem = createMesh(new SphereGeometry(0.042).scale(1, 1.7, 1), '#6C9468', [0, 0.11, 0]);
  return [pot, stem];
}

function createGroup(meshes: Mesh[], position: Vector3Tuple): Group {
  const group = new Group().add(...meshes);
  group.position.set(...position);
  return group;
}

/** A room in metres that replaces the camera image. The mug and cactus show a figurine's scale. */
export function createRoom(): Group {
  const furniture = new Group().add(
    createGroup(createSofa(), [0, 0, WALL_Z + 0.45]),
    createGroup(createTable(), [0, 0, TABLE.z]),
    createGroup(createMug(), [0.19, TABLE.height, TABLE.z - 0.26]),
    createGroup(createCactus(), [-0.2, TABLE.height, TABLE.z - 0.33]),
  );
  furniture.traverse((node) => {
    node.castShadow = true;
  });
  return new Group().add(
    furniture,
    createGroup(createPainting(), [-1.15, 1.6, WALL_Z]),
    createGroup(createWall(), [0, 0, WALL_Z]),
    ...createFloor(),
  );
}

/** The highlights of the table and the floor, with the straight edges of detected planes. */
export function createSurfaces(): Group {
  const material = new MeshBasicMaterial({ ...AR_SURFACE_STYLE, transparent: true });
  const tableGeometry = createDisc(TABLE.radius - 0.04, SURFACE_EDGE_COUNT);
  const floorGeometry = createDisc(0.38, SURFACE_EDGE_COUNT).scale(1.45, 1, 1);
  return new Group().add(
    new Mesh(tableGeometry.translate(0, TABLE.height + SURFACE_OFFSET, TABLE.z), material),
    new Mesh(floorGeometry.translate(0, SURFACE_OFFSET, 0.62), material),
  );
}
