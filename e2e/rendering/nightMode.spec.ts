import { ALL_LAYERS, SCENES, STAR_KEYS } from '../../dev/testing/skyScene';
import { expect, test } from './support/test';

const NIGHT_MODE_SCENES = {
  noon: { ...SCENES.noon, center: 'body:sun' },
  dusk: { ...SCENES.conjunction, selectedKey: 'body:mars' },
  'the Moon': { center: 'body:moon' },
  'a selected figure': { selectedKey: 'constellation:Ori' },
};

for (const [name, scene] of Object.entries(NIGHT_MODE_SCENES)) {
  test(`every pixel is opaque and has no green or blue: ${name}`, async ({ sky }) => {
    const { data } = await sky.render({ ...scene, layers: ALL_LAYERS, nightMode: true });
    const expectedChannels = [null, 0, 0, 255];
    expect(data.findIndex((value, index) => value !== (expectedChannels[index % 4] ?? value))).toBe(
      -1,
    );
    expect(data.some((value, index) => index % 4 === 0 && value > 200)).toBe(true);
  });
}

test('blue-white Rigel stays bright, and the strength dims it', async ({ sky }) => {
  const scene = { center: STAR_KEYS.rigel, layers: [], nightMode: true };
  expect((await sky.render({ ...scene, nightStrength: 1 })).getPeak()).toBeGreaterThan(240);
  expect((await sky.render({ ...scene, nightStrength: 0.5 })).getPeak()).toBeCloseTo(128, -1);
});
