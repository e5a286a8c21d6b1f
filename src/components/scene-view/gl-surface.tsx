import { GLView } from 'expo-gl';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '@/scene';

import type { SceneController } from './scene-controller';

interface GlSurfaceProps {
  controller: SceneController;
  /** The drawing buffer keeps its first size, so a new `size` needs a new `key`. */
  size: Size;
}

export function GlSurface({ controller, size }: GlSurfaceProps): ReactNode {
  // A layout effect's cleanup runs before the view destroys its context.
  useLayoutEffect(() => controller.detachContext, [controller]);
  return (
    <GLView
      style={[styles.surface, size]}
      onContextCreate={(gl) => controller.attachContext(gl, size)}
    />
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute' } });
