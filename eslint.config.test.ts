import { Linter } from 'eslint';

import config from './eslint.config';

const listBrokenRestrictions = (filename, code) =>
  new Linter()
    .verify(code, config, {
      filename,
      ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
    })
    .map(({ ruleId }) => ruleId);

it.each([
  ['src/astronomy/example.ts', 'react'],
  ['src/camera/example.ts', '@/stores/view.store'],
  ['src/rendering/example.ts', 'astronomy-engine'],
  ['src/rendering/example.ts', 'expo-three'],
  ['src/hooks/example.ts', '@/services/adapters/expoClock'],
  ['Main.tsx', './dev/scenario'],
])('rejects in %s an import of %s', (filename, moduleName) => {
  expect(listBrokenRestrictions(filename, `import '${moduleName}';`)).toEqual([
    'no-restricted-imports',
  ]);
});

it.each([
  '[].toSorted()',
  'Object.groupBy([], String)',
  'crypto.randomUUID()',
  'new Intl.PluralRules()',
])('rejects %s, which Hermes lacks', (code) => {
  expect(listBrokenRestrictions('src/helpers/example.ts', code)).toEqual([
    'no-restricted-properties',
  ]);
});
