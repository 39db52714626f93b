import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

/** A phone draws no focus ring around a view. */
const BROWSER_ONLY_CLASSES = ['outline-none'];

const compileNativeRules = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  return cssToReactNativeRuntime(css, { inlineRem: 16 }).rules;
};

/** Returns the classes in the literals of `className` props and of `*_CLASSES` tables. */
const extractClasses = (source) => {
  const templates = source.match(/(?<=lassName=\{`)[^`]+/g) ?? [];
  const expressions = source.match(/lassName=\{.+|_CLASSES = \{[^}]+/g) ?? [];
  return [
    ...(source.match(/(?<=lassName=")[^"]+/g) ?? []),
    ...templates.map((template) => template.replace(/\$\{[^}]+\}/g, '')),
    ...expressions.flatMap((expression) => expression.match(/(?<=[?:] ')[^']+/g) ?? []),
  ].flatMap((literal) => literal.match(/\S+/g) ?? []);
};

const nativeRules = compileNativeRules();
const usedClasses = [
  ...new Set(
    readdirSync('src', { recursive: true })
      .filter((fileName) => fileName.endsWith('.tsx'))
      .flatMap((fileName) => extractClasses(readFileSync(`src/${fileName}`, 'utf8'))),
  ),
];

it('compiles every class of the app for phones', () => {
  const droppedClasses = usedClasses.filter(
    (name) => !nativeRules[name] || nativeRules[name].warnings,
  );
  expect(droppedClasses).toEqual(BROWSER_ONLY_CLASSES);
});

it("has no class that NativeWind's preset gives a second rule", () => {
  expect(usedClasses.filter((name) => nativeRules[name]?.n.length > 1)).toEqual([]);
});
