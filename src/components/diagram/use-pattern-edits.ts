import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { parseSiteswap, type Siteswap, swapLandings, type ThrowPosition } from '@/domain/siteswap';
import { useStores } from '@/state/stores-context';

import { describeSiteswapError } from '../siteswap-error-text';

export interface PatternEdits {
  /** The pattern that the practice steps lead to, also while one of its steps plays. */
  readonly practiceTarget: Siteswap;
  readonly canUndoSwap: boolean;
  swapThrows(first: ThrowPosition, second: ThrowPosition): Promise<void>;
  undoSwap(): Promise<void>;
  playStep(notation: string): Promise<void>;
}

/** `changePattern` resolves `false` when it refuses a pattern, and then nothing is recorded. */
export function usePatternEdits(
  siteswap: Siteswap,
  changePattern: (notation: string) => Promise<boolean>,
): PatternEdits {
  const { toasts } = useStores();
  const [undoStack, setUndoStack] = useState<readonly string[]>([]);
  const [pinnedTarget, setPinnedTarget] = useState<Siteswap | null>(null);
  const practiceTarget = pinnedTarget ?? siteswap;

  async function applyEdit(notation: string, nextUndoStack: readonly string[]): Promise<void> {
    if (!(await changePattern(notation))) return;
    setUndoStack(nextUndoStack);
    setPinnedTarget(null);
    AccessibilityInfo.announceForAccessibility(`Now playing ${notation}`);
  }

  return {
    practiceTarget,
    canUndoSwap: undoStack.length > 0,
    async swapThrows(first, second) {
      // A swap keeps the pattern valid, but can lengthen its text past the limit.
      const result = parseSiteswap(swapLandings(siteswap, first, second));
      if (result.ok) await applyEdit(result.siteswap.notation, [...undoStack, siteswap.notation]);
      else toasts.showToast({ tone: 'error', message: describeSiteswapError(result.error).detail });
    },
    undoSwap: () => applyEdit(undoStack[undoStack.length - 1], undoStack.slice(0, -1)),
    async playStep(notation) {
      setPinnedTarget(practiceTarget);
      if (notation !== siteswap.notation && (await changePattern(notation))) setUndoStack([]);
    },
  };
}
