import {
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  LinearMipmapLinearFilter,
  MathUtils,
  Mesh,
  RepeatWrapping,
  Vector2,
  Vector3,
} from 'three';

import type { BodyId } from '@/types/catalog';

import { BODY_ATLAS_ROWS } from '../bodies/bodyAtlas';
import { getExtentRatio } from '../bodies/discSize';
import { parseColor } from '../color';
import { isInViewport } from '../projection';
import { type DrawnBody, projectHorizontal, type SkyView } from '../skyView';
import { BODY_SHADERS } from './bodyShaders';
import { setQuads } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

const { lerp, smoothstep } = MathUtils;

/** Each is a vec4, which the vertex shader describes. */
const ATTRIBUTE_NAMES = ['placement', 'illumination', 'pole', 'meridian', 'halo'];
const INSTANCE_STRIDE = 4 * ATTRIBUTE_NAMES.length;

/** Equatorial over polar radius, where the difference can be seen. */
const OBLATENESS_RATIOS: Partial<Record<BodyId, number>> = { jupiter: 1.069, saturn: 1.109 };

interface Halo {
  brightness: number;
  /** Measured from the edge of the disc. */
  widthPt: number;
}

const computeHalo = ({ body, state, direction }: DrawnBody, view: SkyView): Halo => {
  if (body.id === 'sun') {
    // The ground or the Moon takes the glare away. What remains passes for the corona.
    const groundCover = view.opacities.horizon * smoothstep(-direction.z, 0, 0.03);
    const glare = view.sunlightRatio * (1 - groundCover) * lerp(0.4, 1, view.opacities.atmosphere);
    return { brightness: lerp(0.7, 1, glare), widthPt: lerp(16, 110, glare) };
  }
  if (body.id === 'moon') {
    const moonlightRatio = view.earthShadow?.moonlightRatio ?? 1;
    return { brightness: 0.3 * moonlightRatio * state.illuminatedFraction ** 0.7, widthPt: 44 };
  }
  const weight = 1 - smoothstep(state.magnitude, -6, 4);
  return { brightness: 0.85 * weight ** 1.5, widthPt: lerp(8, 32, weight) };
};

/** The Sun, the Moon and the planets: one quad each, which holds the sphere and its halo. */
export const createBodyLayer = ({ catalog, textures, sharedUniforms }: LayerContext): Layer => {
  textures.bodies.generateMipmaps = true;
  textures.bodies.minFilter = LinearMipmapLinearFilter;
  textures.bodies.wrapS = RepeatWrapping;
  const uniforms = {
    atlas: { value: textures.bodies },
    shadowOffset: { value: new Vector3() },
    shadowRadii: { value: new Vector2() },
  };
  const material = createLayerMaterial(BODY_SHADERS, sharedUniforms, uniforms);

  const values = new Float32Array(catalog.bodies.length * INSTANCE_STRIDE);
  const buffer = new InstancedInterleavedBuffer(values, INSTANCE_STRIDE).setUsage(DynamicDrawUsage);
  const geometry = setQuads(new InstancedBufferGeometry(), 1);
  ATTRIBUTE_NAMES.forEach((name, index) =>
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, 4, 4 * index)),
  );
  const haloColors = new Map(catalog.bodies.map((body) => [body, parseColor(body.colorHex)]));
  const screenPosition = new Vector2();

  const appendInstance = (drawnBody: DrawnBody, view: SkyView): void => {
    const { body, direction, radiusPt } = drawnBody;
    const opacity = body === view.state.selectedObject ? 1 : view.opacities.planets;
    const { brightness, widthPt } = computeHalo(drawnBody, view);
    const extentPt = radiusPt * Math.max(getExtentRatio(body.id), 1.5) + widthPt;
    projectHorizontal(direction, view.camera, screenPosition);
    if (opacity === 0 || !isInViewport(screenPosition, view.camera.viewport, extentPt)) return;

    const { sunDirection, northPole, primeMeridian } = drawnBody.state;
    const atlasRow = BODY_ATLAS_ROWS.findIndex((row) => row === body.id);
    const { r, g, b } = haloColors.get(body)!;
    // prettier-ignore
    values.set([
      direction.x, direction.y, direction.z, radiusPt,
      sunDirection.x, sunDirection.y, sunDirection.z, opacity,
      northPole.x, northPole.y, northPole.z, OBLATENESS_RATIOS[body.id] ?? 1,
      primeMeridian.x, primeMeridian.y, primeMeridian.z, atlasRow,
      r * brightness, g * brightness, b * brightness, extentPt,
    ], geometry.instanceCount * INSTANCE_STRIDE);
    geometry.instanceCount += 1;
    buffer.needsUpdate = true;
  };

  return {
    object: new Mesh(geometry, material),
    update(view) {
      const { earthShadow } = view;
      if (earthShadow) uniforms.shadowOffset.value = earthShadow.offset;
      uniforms.shadowRadii.value.set(
        earthShadow?.umbraRadius ?? 0,
        earthShadow?.penumbraRadius ?? 0,
      );

      geometry.instanceCount = 0;
      const farToNear = [...view.bodies].sort(
        (first, second) => second.state.distanceAu - first.state.distanceAu,
      );
      for (const drawnBody of farToNear) appendInstance(drawnBody, view);
    },
  };
};
