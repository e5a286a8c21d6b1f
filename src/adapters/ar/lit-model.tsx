import { Viro3DObject, ViroDirectionalLight, ViroNode, ViroQuad } from '@reactvision/react-viro';
import type { ReactNode } from 'react';

import { GLB_CLIP_NAME } from '@/scene';
import type { ArSceneProps } from '@/services/ar';

import { HORIZONTAL_ROTATION, type Point } from './surfaces';

/** Viro's default mask. The key light has its own, so that only the model casts its shadow. */
const AMBIENT_LIGHT_MASK = 1;
const KEY_LIGHT_MASK = 2;

const KEY_LIGHT_INTENSITY = 2000;
const KEY_LIGHT_DIRECTION: Point = [-0.25, -1, -0.45];

/** Lengths are in the model's metres. The shadow camera looks at the floor behind the juggler. */
const SHADOW_CAMERA_POSITION: Point = [1.25, 6, 2.25];
const SHADOW = { size: 4, nearDistance: 0.5, farDistance: 9, mapSize: 2048, opacity: 0.45 };
const FLOOR_SIZE = 5;

type LitModelProps = Pick<
  ArSceneProps,
  'modelUri' | 'modelScale' | 'isPlaying' | 'onModelLoad' | 'onModelError' | 'onClipStart'
>;

/** The model with its key light, on an invisible floor that shows its shadow. */
export function LitModel(props: LitModelProps): ReactNode {
  const { modelUri, modelScale, isPlaying, onModelLoad, onModelError, onClipStart } = props;
  return (
    <ViroNode scale={[modelScale, modelScale, modelScale]}>
      <ViroDirectionalLight
        color="white"
        intensity={KEY_LIGHT_INTENSITY}
        direction={KEY_LIGHT_DIRECTION}
        influenceBitMask={KEY_LIGHT_MASK}
        castsShadow
        shadowOpacity={SHADOW.opacity}
        shadowMapSize={SHADOW.mapSize}
        // The node's scale applies to the position of the shadow camera, but not to its frustum.
        shadowOrthographicPosition={SHADOW_CAMERA_POSITION}
        shadowOrthographicSize={SHADOW.size * modelScale}
        shadowNearZ={SHADOW.nearDistance * modelScale}
        shadowFarZ={SHADOW.farDistance * modelScale}
      />
      <ViroQuad
        width={FLOOR_SIZE}
        height={FLOOR_SIZE}
        rotation={HORIZONTAL_ROTATION}
        lightReceivingBitMask={KEY_LIGHT_MASK}
        arShadowReceiver
      />
      {modelUri !== null && (
        <Viro3DObject
          // After a change of source, Viro would wait for the clip of the removed model to end.
          key={modelUri}
          type="GLB"
          source={{ uri: modelUri }}
          animation={{ name: GLB_CLIP_NAME, run: isPlaying, loop: true, onStart: onClipStart }}
          lightReceivingBitMask={AMBIENT_LIGHT_MASK | KEY_LIGHT_MASK}
          shadowCastingBitMask={KEY_LIGHT_MASK}
          onLoadEnd={onModelLoad}
          onError={onModelError}
        />
      )}
    </ViroNode>
  );
}
