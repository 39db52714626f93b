import { BufferGeometry, Mesh, Vector3 } from 'three';

import { SELECTION_COLOR } from '../color';
import {
  computeDrawnDirection,
  computeDrawnRadiusPt,
  computeMarkerRadiusPt,
  hasMarker,
} from '../objectAppearance';
import { setQuads } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

const RING_COUNT = 4;

const vertexShader = /* glsl */ `
uniform vec3 markerDirection;
uniform float markerRadiusPt; // 0 if nothing is marked.
uniform float starDotOpacity;
uniform vec3 selectionColor;
uniform float finderOpacity;
in vec3 position; // A corner, and the ring: three finder circles, then the marker.
out vec2 offsetPt;
flat out vec3 ring; // Radius, half the width of its four gaps, and the central dot's opacity.
flat out vec4 color;

const vec3 FINDER_DIAMETERS_DEG = vec3(0.5, 2.0, 4.0);
const vec3 FINDER_COLOR = vec3(1.0, 0.36, 0.33);

void main() {
  bool isMarker = position.z == 3.0;
  float diameterDeg = dot(FINDER_DIAMETERS_DEG, vec3(equal(position.zzz, vec3(0.0, 1.0, 2.0))));
  ring = isMarker
    ? vec3(markerRadiusPt, 2.5, starDotOpacity)
    : vec3(projectionScalePt * radians(diameterDeg) / 4.0, -2.0, 0.0);
  color =
    isMarker ? vec4(selectionColor, sign(markerRadiusPt)) : vec4(FINDER_COLOR, 0.7 * finderOpacity);
  offsetPt = position.xy * (ring.x + 3.0);
  vec3 viewDirection = isMarker ? horizontalToView * markerDirection : vec3(0.0, 0.0, -1.0);
  gl_Position = color.a > 0.0 ? computeClipPosition(viewDirection, offsetPt) : CULLED_POSITION;
}
`;

const fragmentShader = /* glsl */ `
uniform float pixelRatio;
in vec2 offsetPt;
flat in vec3 ring;
flat in vec4 color;

float computeCoverage(float insidePt) {
  return clamp(insidePt * pixelRatio + 0.5, 0.0, 1.0);
}

void main() {
  float distancePt = length(offsetPt);
  float axisDistancePt = min(abs(offsetPt.x), abs(offsetPt.y));
  float insideArcPt = min(0.7 - abs(distancePt - ring.x), axisDistancePt - ring.y);
  float arc = computeCoverage(insideArcPt);
  // A dark rim keeps the ring visible against a bright sky.
  float rim = 0.35 * computeCoverage(insideArcPt + 1.0);
  float starDot = ring.z * computeCoverage(1.3 - distancePt);
  fragmentColor =
    vec4(applyNightMode(color.rgb * arc + starDot), max(max(arc, rim), starDot)) * color.a;
}
`;

/**
 * The finder circles around the view's center, and the marker around the selected object. A marked
 * star also gets a dot, which shows it by day, below the horizon and beyond the magnitude limit.
 */
export const createRingLayer = ({ sharedUniforms }: LayerContext): Layer => {
  const uniforms = {
    markerDirection: { value: new Vector3() },
    markerRadiusPt: { value: 0 },
    starDotOpacity: { value: 0 },
    selectionColor: { value: SELECTION_COLOR },
    finderOpacity: { value: 0 },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(setQuads(new BufferGeometry(), RING_COUNT), material);

  return {
    object: mesh,
    update(view) {
      const { selectedObject } = view.state;
      uniforms.finderOpacity.value = view.opacities.finderCircles;
      uniforms.markerRadiusPt.value = 0;
      if (selectedObject && hasMarker(selectedObject)) {
        const direction = computeDrawnDirection(
          selectedObject,
          view,
          uniforms.markerDirection.value,
        );
        uniforms.markerRadiusPt.value = computeMarkerRadiusPt(
          computeDrawnRadiusPt(selectedObject, direction, view),
        );
        uniforms.starDotOpacity.value = selectedObject.kind === 'star' ? 0.9 : 0;
      }
      mesh.visible = uniforms.finderOpacity.value > 0 || uniforms.markerRadiusPt.value > 0;
    },
  };
};
