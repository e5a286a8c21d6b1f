export type { Appearance } from './appearance';
export { getDefaultCameraView } from './camera/shot';
export type { CameraView, Insets, Size } from './camera/shot';
export { createStageRenderer } from './stage-renderer';
export type { StageRenderer } from './stage-renderer';
export { drawText } from './text/draw-text';
export type { GlContext } from './webgl-renderer';
export { exportGlb, findGlbLoop } from './glb/export-glb';
export { GLB_CLIP_NAME } from './glb/gltf-document';
