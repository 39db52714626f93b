import { REFRACTION } from '@/astronomy/refraction';

import { MIN_PROJECTION_DIVISOR } from '../projection';
import { ReferenceFrame } from '../skyView';
import { formatFloat } from './glsl';

/** The GPU's counterpart of `refractDirection`, `convertToHorizontal` and `projectToScreen`. */
export const PROJECTION_CHUNK = /* glsl */ `
uniform mat3 j2000ToHorizontal;
uniform mat3 equatorOfDateToHorizontal;
uniform mat3 horizontalToView;
uniform vec2 halfViewportPt;
uniform float projectionScalePt;
uniform float pixelRatio;

vec3 refractDirection(vec3 airless) {
  const float fadeStartDeg = ${formatFloat(REFRACTION.fadeStartDeg)};
  const float fadeEndDeg = ${formatFloat(REFRACTION.fadeEndDeg)};
  float airlessDeg = degrees(asin(clamp(airless.z, -1.0, 1.0)));
  float altitudeDeg = max(airlessDeg, fadeStartDeg);
  float angleRad = radians(altitudeDeg + ${formatFloat(REFRACTION.numeratorDeg2)}
    / (altitudeDeg + ${formatFloat(REFRACTION.offsetDeg)}));
  float fadeWeight = clamp((airlessDeg - fadeEndDeg) / (fadeStartDeg - fadeEndDeg), 0.0, 1.0);
  float refractionRad =
    fadeWeight * radians(${formatFloat(REFRACTION.scaleDeg)}) * cos(angleRad) / sin(angleRad);
  float cosAltitude = max(length(airless.xy), 1e-4);
  vec3 upward = vec3(-airless.xy * airless.z / cosAltitude, cosAltitude);
  return normalize(airless + refractionRad * upward);
}

vec3 convertJ2000ToHorizontal(vec3 direction) {
  return refractDirection(j2000ToHorizontal * direction);
}

vec3 convertToHorizontal(vec3 direction, int frame) {
  if (frame == ${ReferenceFrame.Horizontal}) return direction;
  return refractDirection(frame == ${ReferenceFrame.J2000}
    ? j2000ToHorizontal * direction
    : equatorOfDateToHorizontal * direction);
}

float computePointsPerRadian(vec3 viewDirection) {
  return projectionScalePt / max(1.0 - viewDirection.z, ${formatFloat(MIN_PROJECTION_DIVISOR)});
}

// Returns points from the view's center, with y up.
vec2 projectToPoints(vec3 viewDirection) {
  return viewDirection.xy * computePointsPerRadian(viewDirection);
}

// Directions over 134 degrees from the center lie beyond the far plane. That discards the triangle
// around the point behind the camera, which would otherwise cover the screen.
vec4 computeClipPosition(vec3 viewDirection, vec2 offsetPt) {
  vec2 positionPt = projectToPoints(viewDirection) + offsetPt;
  return vec4(positionPt / halfViewportPt, viewDirection.z + 0.3, 1.0);
}

const vec4 CULLED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);

// Returns the rotation from the J2000 frame to the screen's axes at viewDirection:
// x right, y up and z toward the observer.
mat3 computeJ2000ToScreen(vec3 viewDirection) {
  vec2 projected = projectToPoints(viewDirection) / projectionScalePt;
  vec3 right = vec3(vec2(1.0, 0.0) - viewDirection.x * projected, viewDirection.x);
  vec3 up = vec3(vec2(0.0, 1.0) - viewDirection.y * projected, viewDirection.y);
  return transpose(mat3(right, up, -viewDirection)) * horizontalToView * j2000ToHorizontal;
}
`;
