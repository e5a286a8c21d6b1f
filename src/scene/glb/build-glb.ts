import { createSimulation } from '@/domain/simulation';
import type { ObjectType, PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

import { findGlbLoop } from './glb-clip';
import { serializeGlb, type ExportedNode } from './gltf-document';
import { recordChannels } from './record-channels';
import { getFigureModel, NODE_NAMES } from '../model/figure';
import { MATERIALS } from '../model/materials';
import { createObjectModel } from '../model/objects';
import { createSkeleton } from '../rig/skeleton';

function listFigureNodes(): ExportedNode[] {
  const model = getFigureModel();
  const skeleton = createSkeleton();
  return NODE_NAMES.map((name) => ({
    name,
    parentName: skeleton[name].parentName,
    translation: skeleton[name].position.toArray(),
    primitives: model[name],
  }));
}

function listObjectNodes(objectType: ObjectType, colors: string[]): ExportedNode[] {
  const model = createObjectModel(objectType);
  return colors.map((color, objectIndex) => ({
    name: `object${objectIndex}`,
    parentName: null,
    primitives: model.map((primitive) =>
      primitive.material === MATERIALS.objectShell
        ? { ...primitive, material: { ...primitive.material, color } }
        : primitive,
    ),
  }));
}

/** Returns the bytes of the file, and yields between short steps. */
export function* buildGlb(
  siteswap: Siteswap,
  settings: PatternSettings,
  speed: number,
): Generator<void, Uint8Array> {
  const { beatCount, colors } = findGlbLoop(siteswap, settings);
  yield;
  const nodes = [...listFigureNodes(), ...listObjectNodes(settings.objectType, colors)];
  yield;
  const channels = yield* recordChannels(createSimulation(siteswap, settings), beatCount);
  return yield* serializeGlb(nodes, channels, 60 / (settings.bpm * speed));
}
