import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Tests and benchmarks run from the project's root. */
const SOURCE_DIRECTORY = path.resolve('node_modules/expo-gl/common');
const IMPLEMENTATION_FILES = [
  'EXWebGLMethods.cpp',
  'EXWebGLMethodsDraw.cpp',
  'EXWebGLMethodsTextures.cpp',
];

/** A batched call returns at once; a blocking one waits for the GL thread. */
export type MethodKind = 'batched' | 'blocking' | 'unimplemented';

export interface ExpoGlApi {
  constants: Record<string, number>;
  methodKinds: Record<string, MethodKind>;
}

const readSource = (fileName: string): string =>
  readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');

const classifyMethod = (definition: string): MethodKind => {
  if (definition.startsWith('UNIMPL_')) return 'unimplemented';
  return /addBlockingToNextBatch|exglIsObject|exglGetActiveInfo/.test(definition)
    ? 'blocking'
    : 'batched';
};

/** Reads what a phone's context offers from the C++ source of the installed expo-gl. */
export const readExpoGlApi = (): ExpoGlApi => {
  const constantMatches = readSource('EXWebGLConstants.def').matchAll(
    /^GL_CONSTANT\((\w+)\) \/\* ?(-?\d+)/gm,
  );
  const definitions = IMPLEMENTATION_FILES.flatMap((fileName) =>
    readSource(fileName)
      .split(/^(?=\w*NATIVE_METHOD\()/m)
      .slice(1),
  );
  return {
    constants: Object.fromEntries(
      [...constantMatches].map(([, name, value]) => [name, Number(value)]),
    ),
    methodKinds: Object.fromEntries(
      definitions.map((definition) => [
        /\(\s*(\w+)/.exec(definition)?.[1],
        classifyMethod(definition),
      ]),
    ),
  };
};
