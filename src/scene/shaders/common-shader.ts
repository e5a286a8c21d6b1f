import { UNIFORM_DECLARATIONS } from './uniforms';
import { FULL_TURN } from '../geometry/shape';

/** Precedes every vertex and fragment shader. */
export const SHADER_HEADER = /* glsl */ `
  precision highp float;
  precision highp int;
  precision mediump sampler2D;
  ${UNIFORM_DECLARATIONS}
  const float FULL_TURN = ${FULL_TURN};
  const float DISPLAY_GAMMA = 2.2;
  // Linear values above this are compressed towards 1.
  const float COMPRESSION_START = 0.76;
  const float HIGHLIGHT_DESATURATION = 0.18;

  float square(float value) {
    return value * value;
  }

  // Rises smoothly from 0 at range.x to 1 at range.y.
  float computeRamp(vec2 range, float value) {
    return smoothstep(range.x, range.y, value);
  }

  // rotation is a unit quaternion.
  vec3 rotateVector(vec4 rotation, vec3 vector) {
    return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
  }

  // Converts (right of the picture, towards the camera) to a world x-z vector.
  vec2 rotateToCamera(vec2 vector) {
    return vector.x * vec2(cameraDirection.y, -cameraDirection.x) + vector.y * cameraDirection;
  }

  // Returns the position on the screen, in layout points from the centre of the view, with y up.
  vec2 projectToPoints(vec3 worldPoint) {
    vec4 clipPoint = viewProjection * vec4(worldPoint, 1.0);
    return 0.5 * viewSize * clipPoint.xy / clipPoint.w;
  }

  // Converts linear colour for display: compresses highlights at constant hue, then applies gamma.
  vec3 encodeColor(vec3 color) {
    float peak = max(color.r, max(color.g, color.b));
    if (peak > COMPRESSION_START) {
      float headroom = 1.0 - COMPRESSION_START;
      float compressedPeak = 1.0 - square(headroom) / (peak - COMPRESSION_START + headroom);
      float whiteness = 1.0 - 1.0 / (HIGHLIGHT_DESATURATION * (peak - compressedPeak) + 1.0);
      color = mix(color * compressedPeak / peak, vec3(compressedPeak), whiteness);
    }
    return pow(max(color, 0.0), vec3(1.0 / DISPLAY_GAMMA));
  }
`;

export const FRAGMENT_HEADER = /* glsl */ `
  out vec4 outputColor;

  // Interleaved gradient noise of one 8-bit step, which hides banding in dark gradients.
  float computeDither() {
    float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
    return (noise - 0.5) / 255.0;
  }
`;
