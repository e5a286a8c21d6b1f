import { formatNotation, isPrime } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import { appendPrefixed, type SearchEdge, type SearchGraph, type SearchNode } from './search-graph';
import type { SlotAction } from './slot-actions';

/** The outcome of a short, bounded amount of search. */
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
  notations: string[];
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
  const isTextSufficient = query.rhythm === 'async' && !query.primeOnly;
  const search: Search<Node> = { query, graph, isTextSufficient, path: [], notations: [] };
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
    for (let count = 0; count < graph.edgesPerBatch && frame !== null; count++) {
      frame = followNextEdge(search, frame);
    }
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
  const edges = graph.listEdges(target);
  return { parent: frame, slotIndex, prefix, tieLength, maxRank, edges, nextEdgeIndex: 0 };
}

function appendResult<Node extends SearchNode>(search: Search<Node>, text: string): void {
  const { query, path, notations } = search;
  if (search.isTextSufficient) {
    notations.push(text);
    return;
  }
  const sequence = { rhythm: query.rhythm, slots: path.map((action) => action.throws) };
  if (query.primeOnly && !isPrime(sequence)) return;
  notations.push(query.rhythm === 'async' ? text : formatNotation(sequence));
}

/** Assumes that the edges of a node lead to equal amounts of work. */
function estimateProgress<Node>(topFrame: StackFrame<Node> | null): number {
  let progress = 1;
  for (let frame = topFrame; frame !== null; frame = frame.parent) {
    progress = (frame.nextEdgeIndex - 1 + progress) / Math.max(frame.edges.length, 1);
  }
  return progress;
}
