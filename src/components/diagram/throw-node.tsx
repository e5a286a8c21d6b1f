import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { type LadderNode, NODE_SIZE, RAIL_Y } from './ladder-layout';

export interface ThrowSelection {
  readonly selectedNode: LadderNode | null;
  isSelectable(node: LadderNode): boolean;
  selectNode(node: LadderNode): void;
}

interface ThrowNodeProps {
  node: LadderNode;
  /** One color per object. */
  colors: readonly string[];
}

type NodeState = 'normal' | 'selected' | 'disabled';

const LABEL_COLORS = {
  normal: 'textPrimary',
  selected: 'onAccent',
  disabled: 'textSecondary',
} as const;

export function ThrowNode({ node, colors }: ThrowNodeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.target, getTargetPosition(node)]}>
      <NodeCircle node={node} colors={colors} state={node.event ? 'normal' : 'disabled'} />
    </View>
  );
}

export function SelectableThrowNode({
  node,
  colors,
  selection,
}: ThrowNodeProps & { selection: ThrowSelection }): ReactNode {
  const styles = useStyles();
  const state = getNodeState(node, selection);
  return (
    <Touchable
      role="checkbox"
      label={`Beat ${node.beat + 1}, ${node.hand} hand, ${node.label}`}
      aria-checked={state === 'selected'}
      disabled={state === 'disabled'}
      onPress={() => selection.selectNode(node)}
      style={[styles.target, getTargetPosition(node)]}
    >
      <NodeCircle node={node} colors={colors} state={state} />
    </Touchable>
  );
}

function NodeCircle({ node, colors, state }: ThrowNodeProps & { state: NodeState }): ReactNode {
  const styles = useStyles();
  const objectStyle = node.event && { borderColor: colors[node.event.objectIndex] };
  return (
    <View
      style={[
        styles.circle,
        state === 'normal' && objectStyle,
        state === 'selected' && styles.selected,
      ]}
    >
      <Text
        variant="figure"
        color={LABEL_COLORS[state]}
        allowFontScaling={false}
        style={node.label.length > 1 && styles.longLabel}
      >
        {node.label}
      </Text>
    </View>
  );
}

function getNodeState(node: LadderNode, selection: ThrowSelection): NodeState {
  if (node.key === selection.selectedNode?.key) return 'selected';
  return selection.isSelectable(node) ? 'normal' : 'disabled';
}

function getTargetPosition({ x, hand }: LadderNode): ViewStyle {
  return { left: x - MIN_TOUCH_SIZE / 2, top: RAIL_Y[hand] - MIN_TOUCH_SIZE / 2 };
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
    transform: [{ scale: 1.2 }],
  },
  longLabel: { fontSize: 13 },
}));
