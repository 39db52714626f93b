import type { ExpoGlApi } from './expoGlApi';
import type { GlMethods, GlObject } from './glRecord';

const TYPE_CONSTANT_NAMES: Record<string, string> = {
  float: 'FLOAT',
  int: 'INT',
  sampler2D: 'SAMPLER_2D',
};

/** Reports every declared variable as active, which can only overstate a frame's calls. */
export const createProgramMethods = ({ constants }: ExpoGlApi): GlMethods => {
  const listVariables = (qualifier: string, shaders: GlObject[] = []): WebGLActiveInfo[] => {
    const pattern = new RegExp(`^${qualifier} (\\w+) (\\w+)(?:\\[(\\d+)\\])?;`, 'gm');
    const matches = shaders.flatMap(({ source = '' }) => [...source.matchAll(pattern)]);
    const variables = matches.map(([, type = '', name = '', length]) => ({
      name: length ? `${name}[0]` : name,
      size: Number(length ?? 1),
      type: constants[TYPE_CONSTANT_NAMES[type] ?? `FLOAT_${type.toUpperCase()}`]!,
    }));
    return [...new Map(variables.map((variable) => [variable.name, variable])).values()];
  };
  const uniforms = new WeakMap<GlObject, WebGLActiveInfo[]>();
  const attributes = new WeakMap<GlObject, WebGLActiveInfo[]>();

  return {
    shaderSource: (shader: GlObject, source: string) => {
      shader.source = source;
    },
    attachShader: (program: GlObject, shader: GlObject) => {
      program.shaders = [...(program.shaders ?? []), shader];
    },
    linkProgram: (program: GlObject) => {
      uniforms.set(program, listVariables('uniform', program.shaders));
      attributes.set(program, listVariables('in', program.shaders?.slice(0, 1)));
    },
    getProgramParameter: (program: GlObject, name: number) => {
      if (name === constants.ACTIVE_UNIFORMS) return uniforms.get(program)?.length;
      if (name === constants.ACTIVE_ATTRIBUTES) return attributes.get(program)?.length;
      return true;
    },
    getShaderParameter: () => true,
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ rangeMin: 127, rangeMax: 127, precision: 23 }),
    getActiveUniform: (program: GlObject, index: number) => uniforms.get(program)?.[index],
    getActiveAttrib: (program: GlObject, index: number) => attributes.get(program)?.[index],
    getUniformLocation: (_program: GlObject, name: string) => ({ name }),
    getAttribLocation: (program: GlObject, name: string) =>
      attributes.get(program)?.findIndex((attribute) => attribute.name === name),
  };
};
