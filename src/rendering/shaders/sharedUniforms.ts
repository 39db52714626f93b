import { type IUniform, Vector2 } from 'three';

import type { SkyView } from '../skyView';

/** In night mode a daytime sky would otherwise be a screen full of bright red. */
const NIGHT_MODE_SKY_BRIGHTNESS = 0.35;

const UNIFORM_NAMES = [
  'j2000ToHorizontal',
  'equatorOfDateToHorizontal',
  'horizontalToView',
  'halfViewportPt',
  'projectionScalePt',
  'pixelRatio',
  'nightStrength',
  'zenithColor',
  'horizonColor',
  'upperGlowColor',
  'lowerGlowColor',
  'glowStrength',
  'skyBrightness',
  'groundOpacity',
  'atmosphereOpacity',
  'sunDirection',
  'sunlightRatio',
  'zoomGainMag',
] as const;

/** Every material refers to these same objects, so a frame sets each value once. */
export type SharedUniforms = Record<(typeof UNIFORM_NAMES)[number], IUniform>;

export const createSharedUniforms = (): SharedUniforms => ({
  ...(Object.fromEntries(UNIFORM_NAMES.map((name) => [name, { value: null }])) as SharedUniforms),
  halfViewportPt: { value: new Vector2() },
});

export const updateSharedUniforms = (uniforms: SharedUniforms, view: SkyView): void => {
  const { camera, lighting, opacities, state } = view;
  uniforms.j2000ToHorizontal.value = camera.j2000ToHorizontal;
  uniforms.equatorOfDateToHorizontal.value = camera.equatorOfDateToHorizontal;
  uniforms.horizontalToView.value = camera.horizontalToView;
  uniforms.halfViewportPt.value.set(camera.viewport.widthPt / 2, camera.viewport.heightPt / 2);
  uniforms.projectionScalePt.value = camera.projectionScalePt;
  uniforms.pixelRatio.value = camera.viewport.pixelRatio;
  uniforms.nightStrength.value = state.nightMode ? state.nightStrength : 0;
  uniforms.zenithColor.value = lighting.zenith;
  uniforms.horizonColor.value = lighting.horizon;
  uniforms.upperGlowColor.value = lighting.upperGlow;
  uniforms.lowerGlowColor.value = lighting.lowerGlow;
  uniforms.glowStrength.value = lighting.glowStrength;
  uniforms.skyBrightness.value =
    opacities.atmosphere * (state.nightMode ? NIGHT_MODE_SKY_BRIGHTNESS : 1);
  uniforms.groundOpacity.value = opacities.horizon;
  uniforms.atmosphereOpacity.value = opacities.atmosphere;
  uniforms.sunDirection.value = view.sun.direction;
  uniforms.sunlightRatio.value = view.sunlightRatio;
  uniforms.zoomGainMag.value = view.zoomGainMag;
};
