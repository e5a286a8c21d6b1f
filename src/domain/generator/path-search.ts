import { isPrime } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import { appendPrefixed, type SearchEdge, type SearchGraph, type SearchNode } from './search-graph';
import { createSlotSequence, formatSyncActions, type SlotAction } from './slot-actions';

const STEPS_PER_BATCH = 128;
/** Bounds the memory of a search. The cache is cleared when it is full. */
const MAX_CACHED_NODE_COUNT = 2000;

/** The results of a bounded number of search steps. */
export interface SearchBatch {
  /** Empty during a gap between results. */
  readonly notations: readonly string[];
  /** An estimate, from 0 to 1, of how much of the search is done. It never decreases. */
  readonly progress: number;
}

interface StackFrame<Node> {
  readonly parent: StackFrame<Node> | null;
  readonly slotIndex: number;
  /** The text of the slots before `slotIndex`. */
  readonly prefix: string;
  /** How many slots of a later rotation have so far equalled the start of the path. */
  readonly tieLength: number;
  /** The rank that extends the tie. A higher one would make the later rotation the greater. */
  readonly maxRank: number;
  readonly edges: readonly SearchEdge<Node>[];
  nextEdgeIndex: number;
}

interface Search<Node extends SearchNode> {
  readonly query: GeneratorQuery;
  readonly graph: SearchGraph<Node>;
  /** True when each path is a result and its notation is the concatenated text of its actions. */
  readonly isTextSufficient: boolean;
  readonly path: SlotAction[];
  readonly edgesByCacheKey: Map<string, readonly SearchEdge<Node>[]>;
  /** The results of the current batch. */
  notations: string[];
  remainingStepCount: number;
}

/**
 * Lists the patterns of `graph` in ascending order, depth first. Of the rotations of a pattern
 * that are paths, only the greatest is listed. A repeat of a shorter pattern ties with one of its
 * rotations up to the last slot, so the same comparison omits it.
 */
export function* searchPaths<Node extends SearchNode>(
  query: GeneratorQuery,
  graph: SearchGraph<Node>,
): Generator<SearchBatch, void> {
  const search: Search<Node> = {
    query,
    graph,
    isTextSufficient: query.rhythm === 'async' && !query.primeOnly,
    path: [],
    edgesByCacheKey: new Map(),
    notations: [],
    remainingStepCount: 0,
  };
  let frame: StackFrame<Node> | null = {
    parent: null,
    slotIndex: 0,
    prefix: '',
    tieLength: 0,
    maxRank: Infinity,
    edges: graph.listEdges(graph.root),
    nextEdgeIndex: 0,
  };
  while (frame !== null) {
    search.notations = [];
    search.remainingStepCount = STEPS_PER_BATCH;
    while (frame !== null && search.remainingStepCount-- > 0) frame = followNextEdge(search, frame);
    yield { notations: search.notations, progress: estimateProgress(frame) };
  }
}

/** Takes one step of the search and returns the new top of the stack. */
function followNextEdge<Node extends SearchNode>(
  search: Search<Node>,
  frame: StackFrame<Node>,
): StackFrame<Node> | null {
  if (frame.nextEdgeIndex === frame.edges.length) return frame.parent;
  const { action, target } = frame.edges[frame.nextEdgeIndex++];
  if (action.rank > frame.maxRank) return frame.parent;

  const { graph, path } = search;
  path[frame.slotIndex] = action;
  const slotIndex = frame.slotIndex + 1;
  const prefix = frame.prefix + action.text;
  const tieLength = action.rank === frame.maxRank ? frame.tieLength + 1 : 0;
  if (slotIndex === graph.period) {
    if (tieLength === 0) appendResult(search, prefix);
    return frame;
  }

  const suffixes =
    search.isTextSufficient && tieLength === 0 && graph.findSuffixes?.(target, path[0].rank);
  if (suffixes) {
    appendPrefixed(search.notations, prefix, suffixes);
    return frame;
  }

  const maxRank = tieLength > 0 || target.isRotationStart ? path[tieLength].rank : Infinity;
  const edges = getEdges(search, target);
  return { parent: frame, slotIndex, prefix, tieLength, maxRank, edges, nextEdgeIndex: 0 };
}

/** Computing the edges of one node can take milliseconds, so a cache miss ends the batch. */
function getEdges<Node extends SearchNode>(
  search: Search<Node>,
  node: Node,
): readonly SearchEdge<Node>[] {
  const { graph, edgesByCacheKey } = search;
  if (node.cacheKey === undefined) return graph.listEdges(node);
  const cachedEdges = edgesByCacheKey.get(node.cacheKey);
  if (cachedEdges) return cachedEdges;

  const edges = graph.listEdges(node);
  if (edgesByCacheKey.size === MAX_CACHED_NODE_COUNT) edgesByCacheKey.clear();
  edgesByCacheKey.set(node.cacheKey, edges);
  search.remainingStepCount = 0;
  return edges;
}

function appendResult<Node extends SearchNode>(search: Search<Node>, text: string): void {
  const { query, path, notations } = search;
  if (query.primeOnly && !isPrime(createSlotSequence(query.rhythm, path))) return;
  notations.push(query.rhythm === 'async' ? text : formatSyncActions(path));
}

/** Assumes that the edges of a node lead to equal amounts of work. */
function estimateProgress<Node>(topFrame: StackFrame<Node> | null): number {
  let progress = 1;
  for (let frame = topFrame; frame !== null; frame = frame.parent) {
    progress = (frame.nextEdgeIndex - 1 + progress) / Math.max(frame.edges.length, 1);
  }
  return progress;
}
