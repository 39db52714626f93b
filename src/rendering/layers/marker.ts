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

const vertexShader = /* glsl */ `
uniform vec3 markerDirection;
uniform float radiusPt;
in vec3 position;
out vec2 offsetPt;

void main() {
  offsetPt = position.xy * (radiusPt + 3.0);
  gl_Position = computeClipPosition(horizontalToView * markerDirection, offsetPt);
}
`;

const fragmentShader = /* glsl */ `
uniform vec3 selectionColor;
uniform float radiusPt;
uniform float dotOpacity;
uniform float pixelRatio;
in vec2 offsetPt;

float computeCoverage(float insidePt) {
  return clamp(insidePt * pixelRatio + 0.5, 0.0, 1.0);
}

void main() {
  float distancePt = length(offsetPt);
  float axisDistancePt = min(abs(offsetPt.x), abs(offsetPt.y));
  float insideArcPt = min(0.8 - abs(distancePt - radiusPt), axisDistancePt - 4.0);
  float arc = computeCoverage(insideArcPt);
  // A dark rim keeps the arcs visible against a bright sky.
  float rim = 0.35 * computeCoverage(insideArcPt + 1.0);
  float starDot = dotOpacity * computeCoverage(1.3 - distancePt);
  writeColor(selectionColor * arc + starDot, max(max(arc, rim), starDot));
}
`;

/**
 * Four arcs around the selected object. A star also gets a dot, which shows it by day, below the
 * horizon and beyond the magnitude limit.
 */
export const createMarkerLayer = ({ sharedUniforms }: LayerContext): Layer => {
  const uniforms = {
    markerDirection: { value: new Vector3() },
    radiusPt: { value: 0 },
    dotOpacity: { value: 0 },
    selectionColor: { value: SELECTION_COLOR },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(setQuads(new BufferGeometry(), 1), material);

  return {
    object: mesh,
    update(view) {
      const { selectedObject } = view.state;
      mesh.visible = selectedObject !== null && hasMarker(selectedObject);
      if (!selectedObject) return;

      const direction = computeDrawnDirection(selectedObject, view, uniforms.markerDirection.value);
      uniforms.radiusPt.value = computeMarkerRadiusPt(
        computeDrawnRadiusPt(selectedObject, direction, view),
      );
      uniforms.dotOpacity.value = selectedObject.kind === 'star' ? 0.9 : 0;
    },
  };
};
