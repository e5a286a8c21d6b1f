export interface SurfaceMaterial {
  /** sRGB hex. */
  color: string;
  /** Strength and tightness of the highlight, from 0 (cloth) to 1 (lacquer). */
  gloss: number;
  /** How far light scatters into the unlit side, from 0 (opaque) to 1 (skin). */
  translucency: number;
}

function defineMaterial(color: string, gloss = 0, translucency = 0): SurfaceMaterial {
  return { color, gloss, translucency };
}

/** The costume is muted so that the juggled objects are the brightest things on stage. */
export const MATERIALS = {
  skin: defineMaterial('#D49C7A', 0.16, 1),
  flushedSkin: defineMaterial('#D38D70', 0.26, 1),
  hair: defineMaterial('#4A2A20', 0.3),
  eyeWhite: defineMaterial('#F4EEE8', 0.3, 0.5),
  iris: defineMaterial('#6B3F24'),
  pupil: defineMaterial('#1A1014'),
  mouth: defineMaterial('#5C1F28'),
  shirt: defineMaterial('#9F9ABB', 0, 0.3),
  linen: defineMaterial('#BFB9CF', 0, 0.3),
  waistcoat: defineMaterial('#552B52', 0.1),
  satin: defineMaterial('#391B3D', 0.3),
  wool: defineMaterial('#34365E', 0.06),
  felt: defineMaterial('#33325A', 0.22),
  gold: defineMaterial('#B98F4C', 0.55),
  leather: defineMaterial('#7A4429', 0.75),
  rubber: defineMaterial('#2A2536', 0.2),
  /** Replaced by the colour of each object. */
  objectShell: defineMaterial('#FFFFFF', 0.85, 0.7),
  objectTrim: defineMaterial('#ECE8F2', 0.5, 0.4),
};
