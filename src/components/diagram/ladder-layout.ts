import {
  computeModulo,
  getOppositeHand,
  listThrows,
  type Simulation,
  type ThrowEvent,
} from '@/domain/simulation';
import {
  formatThrow,
  getSlotIndex,
  getSlotsPerToken,
  type Hand,
  type Siteswap,
  type ThrowPosition,
} from '@/domain/siteswap';

export const LADDER_HEIGHT = 104;
export const NODE_SIZE = 28;
/** Time runs from left to right along one rail for each hand. */
export const RAIL_Y: Readonly<Record<Hand, number>> = { right: 22, left: LADDER_HEIGHT - 22 };
/** The ladder is drawn in tiles, so its cost does not depend on the period. Even, to hold whole pairs. */
export const TILE_BEAT_COUNT = 8;

const MIN_TOKEN_WIDTHS = { async: 38, sync: 64 };
/** How far the control point of a throw to the same hand lies from its rail. */
const ARC_DEPTH_PER_BEAT = 13;
const MAX_ARC_DEPTH = 84;

export interface LadderScale {
  readonly beatWidth: number;
  /** Distance between the throws of a multiplex. */
  readonly nodePitch: number;
  /** Distance from the left edge of a tile to its first beat. */
  readonly originX: number;
}

export interface LadderNode {
  readonly key: string;
  readonly x: number;
  readonly beat: number;
  readonly hand: Hand;
  readonly label: string;
  readonly position: ThrowPosition;
  /** `null` for a 0. */
  readonly event: ThrowEvent | null;
}

interface LadderEdge {
  readonly objectIndex: number;
  /** SVG path data, which may extend past the tile. */
  readonly path: string;
}

interface TileLayout {
  readonly nodes: readonly LadderNode[];
  readonly edges: readonly LadderEdge[];
}

/** Gives each throw, multiplex or pair enough width that no node crosses the edge of a tile. */
export function computeLadderScale({ rhythm, slots }: Siteswap, nodePitch: number): LadderScale {
  const maxSlotSize = Math.max(...slots.map((slot) => slot.length));
  const tokenWidth = Math.max(maxSlotSize * nodePitch, MIN_TOKEN_WIDTHS[rhythm]);
  return { beatWidth: tokenWidth / getSlotsPerToken(rhythm), nodePitch, originX: tokenWidth / 2 };
}

/** Returns the throws of one tile and every flight that crosses it, in the tile's coordinates. */
export function computeTileLayout(
  simulation: Simulation,
  scale: LadderScale,
  tileIndex: number,
): TileLayout {
  const startBeat = tileIndex * TILE_BEAT_COUNT;
  const endBeat = startBeat + TILE_BEAT_COUNT;
  const marginBeats = simulation.siteswap.maxThrow;
  const nodes: LadderNode[] = [];
  const edges: LadderEdge[] = [];
  const latestNodesByObject = new Map<number, LadderNode>();

  for (let beat = startBeat - marginBeats; beat < endBeat + marginBeats; beat++) {
    const centerX = scale.originX + (beat - startBeat) * scale.beatWidth;
    for (const node of listBeatNodes(simulation, beat, centerX, scale.nodePitch)) {
      if (beat >= startBeat && beat < endBeat) nodes.push(node);
      if (!node.event) continue;
      const { objectIndex } = node.event;
      const source = latestNodesByObject.get(objectIndex);
      if (source && source.beat < endBeat && beat >= startBeat) {
        edges.push({ objectIndex, path: formatEdgePath(source, node) });
      }
      latestNodesByObject.set(objectIndex, node);
    }
  }
  return { nodes, edges };
}

function listBeatNodes(
  simulation: Simulation,
  beat: number,
  centerX: number,
  nodePitch: number,
): LadderNode[] {
  const { siteswap, settings } = simulation;
  const scheduleBeat = computeModulo(beat, siteswap.schedule.length);
  const periodStartBeat = beat - computeModulo(beat, siteswap.period);
  const unmatchedEvents = listThrows(simulation, beat, beat + 1);

  return (['right', 'left'] as const).flatMap((hand) => {
    const scheduleHand = settings.startHand === 'right' ? hand : getOppositeHand(hand);
    const slot = siteswap.schedule[scheduleBeat][scheduleHand];
    if (!slot) return [];
    const slotIndex = periodStartBeat + getSlotIndex(siteswap, scheduleBeat, scheduleHand);
    const labels = slot.length === 0 ? ['0'] : slot.map(formatThrow);
    return labels.map((label, throwIndex) => {
      const eventIndex = unmatchedEvents.findIndex(
        (event) => event.hand === hand && formatThrow(event) === label,
      );
      return {
        key: `${slotIndex}:${throwIndex}`,
        x: centerX + (throwIndex - (labels.length - 1) / 2) * nodePitch,
        beat,
        hand,
        label,
        position: { slotIndex, throwIndex },
        event: eventIndex < 0 ? null : unmatchedEvents.splice(eventIndex, 1)[0],
      };
    });
  });
}

function formatEdgePath(source: LadderNode, target: LadderNode): string {
  const start = `M${source.x} ${RAIL_Y[source.hand]}`;
  const end = `${target.x} ${RAIL_Y[target.hand]}`;
  if (source.hand !== target.hand || source.event?.isHold) return `${start}L${end}`;
  const depth = Math.min((target.beat - source.beat) * ARC_DEPTH_PER_BEAT, MAX_ARC_DEPTH);
  const controlY = RAIL_Y[source.hand] + (source.hand === 'right' ? depth : -depth);
  return `${start}Q${(source.x + target.x) / 2} ${controlY} ${end}`;
}
