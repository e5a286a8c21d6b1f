import type { GlContext } from '@/scene';

/** The WebGL methods that need no result. Any other call fails, as one that expo-gl lacks would. */
const VOID_METHODS = `
  activeTexture bindAttribLocation bindBuffer bindFramebuffer bindRenderbuffer
  bindTexture bindVertexArray blendEquation blendFuncSeparate bufferData bufferSubData clear
  clearColor clearDepth clearStencil colorMask compileShader cullFace depthFunc depthMask disable
  drawBuffers enable enableVertexAttribArray framebufferRenderbuffer framebufferTexture2D frontFace
  pixelStorei readPixels renderbufferStorage scissor stencilMask texImage2D texImage3D
  texParameteri texStorage2D texSubImage2D uniform1f uniform1i uniform2f uniform2fv uniform3f
  uniform3fv uniform4fv uniformMatrix4fv useProgram vertexAttribDivisor vertexAttribPointer viewport
`
  .trim()
  .split(/\s+/);

const RESOURCE_KINDS = [
  'Buffer',
  'Framebuffer',
  'Program',
  'Renderbuffer',
  'Shader',
  'Texture',
  'VertexArray',
];

const GLSL_TYPE_CODES: Record<string, number> = {
  int: 0x1404,
  float: 0x1406,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
};

interface Resource {
  /** The GLSL of a shader, or of every shader attached to a program. */
  sources: string[];
}

interface Variable {
  name: string;
  type: number;
  size: number;
}

interface GlCounters {
  callCount: number;
  drawCallCount: number;
  /** Calls of `endFrameEXP`. */
  frameCount: number;
  /** Resources created and not yet deleted. */
  liveResourceCount: number;
}

export type FakeGlContext = GlContext & GlCounters;

/** Like a driver, reports only the variables that `source` uses after declaring them. */
function listVariables(source: string, qualifier: 'in' | 'uniform'): Variable[] {
  const declaration = new RegExp(`\\b${qualifier} (\\w+) (\\w+)(?:\\[(\\d+)\\])?;`, 'g');
  const usedNames = new Set(source.replace(declaration, '').split(/\W+/));
  return Array.from(source.matchAll(declaration))
    .filter(([, , name]) => usedNames.delete(name))
    .map(([, type, name, size]) => ({
      name: size ? `${name}[0]` : name,
      type: GLSL_TYPE_CODES[type],
      size: Number(size ?? 1),
    }));
}

function createQueries(): Record<string, (...parameters: never[]) => unknown> {
  const interfaces = new WeakMap<Resource, Record<string, Variable[]>>();
  return {
    shaderSource: (shader: Resource, source: string) => shader.sources.push(source),
    attachShader: (program: Resource, shader: Resource) => program.sources.push(...shader.sources),
    linkProgram: (program: Resource) =>
      interfaces.set(program, {
        ACTIVE_ATTRIBUTES: listVariables(program.sources[0], 'in'),
        ACTIVE_UNIFORMS: listVariables(program.sources.join(''), 'uniform'),
      }),
    getProgramParameter: (program: Resource, name: string) =>
      interfaces.get(program)?.[name]?.length ?? true,
    getActiveAttrib: (program: Resource, index: number) =>
      interfaces.get(program)?.ACTIVE_ATTRIBUTES[index],
    getActiveUniform: (program: Resource, index: number) =>
      interfaces.get(program)?.ACTIVE_UNIFORMS[index],
    getAttribLocation: (program: Resource, name: string) =>
      interfaces.get(program)?.ACTIVE_ATTRIBUTES.findIndex((variable) => variable.name === name),
    getUniformLocation: () => ({}),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getParameter: (name: string) => (name === 'VERSION' ? 'OpenGL ES 3.0' : getLimit(name)),
  };
}

/** The least that OpenGL ES 3.0 guarantees. */
function getLimit(name: string): number {
  return name.endsWith('TEXTURE_SIZE') ? 2048 : 16;
}

/** Stands for each WebGL constant by its name, and stores it on first use to keep later reads fast. */
const CONSTANTS = new Proxy(
  {},
  {
    get(_, name, receiver): string | undefined {
      if (typeof name !== 'string' || !/^[A-Z]/.test(name)) return undefined;
      Object.defineProperty(receiver, name, { value: name });
      return name;
    },
  },
);

/** A context that draws nothing and counts what the real renderer asks of it. */
export function createFakeGlContext(): FakeGlContext {
  const counters = { callCount: 0, drawCallCount: 0, frameCount: 0, liveResourceCount: 0 };
  const gl = { ...counters, drawingBufferWidth: 1170, drawingBufferHeight: 2532 };
  const methods: Record<string, (...parameters: never[]) => unknown> = {
    ...Object.fromEntries(VOID_METHODS.map((name) => [name, () => undefined])),
    ...createQueries(),
    drawElementsInstanced: () => gl.drawCallCount++,
    endFrameEXP: () => gl.frameCount++,
  };
  for (const kind of RESOURCE_KINDS) {
    methods[`delete${kind}`] = () => gl.liveResourceCount--;
    methods[`create${kind}`] = (): Resource => {
      gl.liveResourceCount++;
      return { sources: [] };
    };
  }
  for (const [name, method] of Object.entries(methods)) {
    Reflect.set(gl, name, (first: never, second: never) => {
      gl.callCount++;
      return method(first, second);
    });
  }
  return Object.setPrototypeOf(gl, CONSTANTS);
}
