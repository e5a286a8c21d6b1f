import { AnimationMixer, type Object3D } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

export interface JugglerModel {
  root: Object3D;
  /** Returns whether the clip started from its first frame during this step. */
  advanceClip(elapsedSeconds: number): boolean;
}

export async function parseJugglerModel(bytes: ArrayBuffer): Promise<JugglerModel> {
  const { scene, animations } = await new GLTFLoader().parseAsync(bytes, '');
  scene.traverse((node) => {
    node.castShadow = true;
  });
  const mixer = new AnimationMixer(scene);
  const action = mixer.clipAction(animations[0]).play();
  return {
    root: scene,
    advanceClip(elapsedSeconds) {
      const previousSeconds = action.time;
      mixer.update(elapsedSeconds);
      return previousSeconds === 0 || action.time < previousSeconds;
    },
  };
}
