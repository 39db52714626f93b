import { BufferGeometry, Float32BufferAttribute, MathUtils, Mesh } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';
import type { DeepSkyObject, DeepSkyType } from '@/types/catalog';

import { parseColor } from '../color';
import { computeMaxFovDeg, computeSemiAxesRad, MIN_SYMBOL_RADIUS_PT } from '../deepSkyAppearance';
import { formatFloat } from '../shaders/glsl';
import { createQuadIndices, QUAD_CORNERS } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

/** The symbols of printed star atlases. */
enum Shape {
  Ellipse,
  DashedEllipse,
  CrossedCircle,
  SpikedCircle,
  Box,
}

const SYMBOLS = {
  galaxy: { shape: Shape.Ellipse, color: parseColor('#f0b4b4') },
  openCluster: { shape: Shape.DashedEllipse, color: parseColor('#eadc9e') },
  starGroup: { shape: Shape.DashedEllipse, color: parseColor('#c4cbd8') },
  globularCluster: { shape: Shape.CrossedCircle, color: parseColor('#eadc9e') },
  planetaryNebula: { shape: Shape.SpikedCircle, color: parseColor('#92dcd0') },
  nebula: { shape: Shape.Box, color: parseColor('#92dcd0') },
  supernovaRemnant: { shape: Shape.Box, color: parseColor('#c8aef0') },
  darkNebula: { shape: Shape.Box, color: parseColor('#8c94a4') },
} satisfies Record<DeepSkyType, unknown>;

const vertexShader = /* glsl */ `
uniform float symbolOpacity;
uniform float fovDeg;
uniform float selectedIndex;
in vec3 position;
in vec3 corner; // z is the object's index.
in vec4 ellipse; // Semi-axes and position angle in radians, and the widest field of view.
in vec4 symbol; // Color and shape.
out vec2 offsetPt; // Along the major and the minor axis.
flat out vec2 semiAxesPt;
flat out vec3 color;
flat out int shape;

const float MIN_RADIUS_PT = ${formatFloat(MIN_SYMBOL_RADIUS_PT)};

void main() {
  float opacity = corner.z == selectedIndex
    ? 1.0
    : symbolOpacity * (1.0 - smoothstep(ellipse.w, 1.04 * ellipse.w, fovDeg));
  color = applyNightMode(symbol.rgb * opacity);
  shape = int(symbol.a);

  vec3 viewDirection = horizontalToView * convertJ2000ToHorizontal(position);
  vec3 east = normalize(vec3(-position.y, position.x, 0.0));
  vec3 majorAxis = cos(ellipse.z) * cross(position, east) + sin(ellipse.z) * east;
  vec2 screenAxis = normalize((computeJ2000ToScreen(viewDirection) * majorAxis).xy);
  vec2 minSemiAxesPt = MIN_RADIUS_PT * vec2(1.0, shape == ${Shape.Ellipse} ? 0.55 : 1.0);
  semiAxesPt = max(ellipse.xy * computePointsPerRadian(viewDirection), minSemiAxesPt);
  offsetPt = corner.xy * (semiAxesPt + 1.5);

  vec2 screenOffsetPt = mat2(screenAxis, -screenAxis.y, screenAxis.x) * offsetPt;
  gl_Position =
    opacity > 0.0 ? computeClipPosition(viewDirection, screenOffsetPt) : CULLED_POSITION;
}
`;

const fragmentShader = /* glsl */ `
uniform float pixelRatio;
in vec2 offsetPt;
flat in vec2 semiAxesPt;
flat in vec3 color;
flat in int shape;

float computeStroke(float distancePt) {
  return clamp((0.45 - abs(distancePt)) * pixelRatio + 0.5, 0.0, 1.0);
}

void main() {
  vec2 unitOffset = offsetPt / semiAxesPt + 1e-5;
  float radius = length(unitOffset);
  float stroke = computeStroke((radius - 1.0) * radius / length(unitOffset / semiAxesPt));
  float crossStroke = computeStroke(min(abs(offsetPt.x), abs(offsetPt.y))) * step(radius, 1.0);
  float glow = max(1.0 - radius, 0.0);

  if (shape == ${Shape.DashedEllipse}) {
    float dashCount = max(floor(semiAxesPt.x * 1.1), 8.0);
    stroke *= smoothstep(-0.4, 0.4, sin(dashCount * atan(unitOffset.y, unitOffset.x)));
    glow = 0.0;
  } else if (shape == ${Shape.CrossedCircle}) {
    stroke = max(stroke, 0.7 * crossStroke);
  } else if (shape == ${Shape.SpikedCircle}) {
    stroke = max(computeStroke((radius - 0.55) * semiAxesPt.x), crossStroke * step(0.55, radius));
  } else if (shape == ${Shape.Box}) {
    float cornerRadiusPt = 0.35 * semiAxesPt.y;
    vec2 outsidePt = max(abs(offsetPt) - semiAxesPt + cornerRadiusPt, 0.0);
    stroke = computeStroke(length(outsidePt) - cornerRadiusPt);
    glow = 0.0;
  }
  fragmentColor = vec4(color * (0.55 * stroke + 0.3 * glow * glow), 0.0);
}
`;

const createSymbolGeometry = (objects: DeepSkyObject[]): BufferGeometry => {
  const positions: number[] = [];
  const corners: number[] = [];
  const ellipses: number[] = [];
  const symbols: number[] = [];
  objects.forEach((object, objectIndex) => {
    const { x, y, z } = convertEquatorialToVector(object);
    const [majorRad, minorRad] = computeSemiAxesRad(object);
    const maxFovDeg = computeMaxFovDeg(object);
    const { shape, color } = SYMBOLS[object.type];
    for (const corner of QUAD_CORNERS) {
      positions.push(x, y, z);
      corners.push(corner[0], corner[1], objectIndex);
      ellipses.push(majorRad, minorRad, MathUtils.degToRad(object.positionAngleDeg), maxFovDeg);
      symbols.push(color.r, color.g, color.b, shape);
    }
  });
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('corner', new Float32BufferAttribute(corners, 3))
    .setAttribute('ellipse', new Float32BufferAttribute(ellipses, 4))
    .setAttribute('symbol', new Float32BufferAttribute(symbols, 4))
    .setIndex(createQuadIndices(objects.length));
};

export const createDeepSkyLayer = ({ catalog, sharedUniforms }: LayerContext): Layer => {
  const uniforms = {
    symbolOpacity: { value: 0 },
    fovDeg: { value: 0 },
    selectedIndex: { value: -1 },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(createSymbolGeometry(catalog.deepSkyObjects), material);

  return {
    object: mesh,
    update({ opacities, darkness, camera, state: { selectedObject } }) {
      const isSelected = selectedObject?.kind === 'deepSky';
      uniforms.symbolOpacity.value = opacities.deepSky * darkness;
      uniforms.fovDeg.value = camera.fovDeg;
      uniforms.selectedIndex.value = isSelected
        ? catalog.deepSkyObjects.indexOf(selectedObject)
        : -1;
      mesh.visible = isSelected || uniforms.symbolOpacity.value > 0;
    },
  };
};
