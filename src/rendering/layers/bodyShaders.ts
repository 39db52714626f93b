import { BODY_ATLAS_ROWS, RING_RADII } from '../bodies/bodyAtlas';
import { formatFloat } from '../shaders/glsl';
import { SKY_COLOR_CHUNK } from '../shaders/skyColorChunk';
import type { LayerShaders } from './layer';

/** The Sun has no map, so `findIndex` gives it this row. */
const SUN_ROW = -1;

const vertexShader = /* glsl */ `
${SKY_COLOR_CHUNK}
uniform float atmosphereOpacity;
uniform vec3 shadowOffset; // From the Moon to the Earth's shadow: J2000, in disc radii.
in vec3 position;
in vec4 placement; // Horizontal direction, and the disc's radius in points.
in vec4 illumination; // J2000 direction to the Sun, and the opacity.
in vec4 pole; // J2000 north pole, and the ratio of the equatorial to the polar radius.
in vec4 meridian; // J2000 prime meridian, and the atlas row.
in vec4 halo; // Color, and the radius in points.
out vec2 offset; // From the center, in disc radii.
flat out vec3 lightDirection; // This and the next two are in the screen's axes.
flat out vec4 northPole;
flat out vec4 primeMeridian;
flat out vec4 haloShape; // Color, and the radius in disc radii.
flat out vec4 skyColorAndRadiusPx;
flat out vec4 tintAndOpacity;
flat out vec2 shadowCenter;

void main() {
  vec3 viewDirection = horizontalToView * placement.xyz;
  mat3 j2000ToScreen = computeJ2000ToScreen(viewDirection);
  lightDirection = j2000ToScreen * illumination.xyz;
  northPole = vec4(j2000ToScreen * pole.xyz, pole.w);
  primeMeridian = vec4(j2000ToScreen * meridian.xyz, meridian.w);
  shadowCenter = (j2000ToScreen * shadowOffset).xy;
  haloShape = vec4(halo.rgb, halo.w / placement.w);
  offset = position.xy * haloShape.w;

  vec3 skyColor = computeSkyColor(placement.xyz) * computeSkyWeight(placement.z);
  skyColorAndRadiusPx = vec4(skyColor, placement.w * pixelRatio);
  float reddening = atmosphereOpacity * exp(-16.0 * abs(placement.z));
  tintAndOpacity = vec4(mix(vec3(1.0), vec3(1.0, 0.78, 0.52), reddening), illumination.w);
  gl_Position = computeClipPosition(viewDirection, position.xy * halo.w);
}
`;

const fragmentShader = /* glsl */ `
uniform sampler2D atlas;
uniform vec2 shadowRadii; // Umbra and penumbra, in disc radii. 0 far from a lunar eclipse.
in vec2 offset;
flat in vec3 lightDirection;
flat in vec4 northPole;
flat in vec4 primeMeridian;
flat in vec4 haloShape;
flat in vec4 skyColorAndRadiusPx;
flat in vec4 tintAndOpacity;
flat in vec2 shadowCenter;

const float PI = radians(180.0);
const float ROW_COUNT = ${formatFloat(BODY_ATLAS_ROWS.length)};
const float SUN_ROW = ${formatFloat(SUN_ROW)};
const float MOON_ROW = ${formatFloat(BODY_ATLAS_ROWS.indexOf('moon'))};
const float SATURN_ROW = ${formatFloat(BODY_ATLAS_ROWS.indexOf('saturn'))};
const float RING_ROW = ${formatFloat(BODY_ATLAS_ROWS.indexOf('saturnRing'))};
const float RING_INNER = ${formatFloat(RING_RADII.inner)};
const float RING_OUTER = ${formatFloat(RING_RADII.outer)};
const vec3 UMBRA_CENTER_TINT = vec3(0.22, 0.06, 0.03);
const vec3 UMBRA_EDGE_TINT = vec3(0.42, 0.18, 0.1);

// spanPx is the length on the screen of the row's whole width.
vec3 sampleAtlas(vec2 uv, float row, float spanPx) {
  float lod = clamp(log2(float(textureSize(atlas, 0).x) / spanPx), 0.0, 4.0);
  return textureLod(atlas, vec2(uv.x, (row + clamp(uv.y, 0.05, 0.95)) / ROW_COUNT), lod).rgb;
}

vec3 computeHalo(float row) {
  // The halo of a crescent is centered on its lit side.
  vec2 center = row == SUN_ROW ? vec2(0.0) : 0.4 * lightDirection.xy;
  float radius = max(distance(offset, center), 1.0);
  float window = max(1.0 - (radius - 1.0) / (haloShape.w - 1.4), 0.0);
  float brightness = window * window * (0.88 / radius + 0.12);
  if (row == SUN_ROW) {
    float angleRad = atan(offset.y, offset.x + 1e-5);
    float rays = sin(7.0 * angleRad + 1.0) * sin(12.0 * angleRad) + 0.6 * cos(6.0 * angleRad);
    brightness *= 1.0 + 0.07 * rays * smoothstep(1.0, 3.5, radius);
  }
  return haloShape.rgb * brightness;
}

vec3 shadeSun(vec3 normal) {
  return mix(vec3(1.0, 0.86, 0.58), vec3(1.05, 1.04, 1.02), normal.z);
}

// Returns the share of sunlight that passes the Earth. Its atmosphere bends red into the umbra.
vec3 computeEclipseTint() {
  float radius = distance(offset, shadowCenter);
  if (radius >= shadowRadii.y) return vec3(1.0);
  vec3 umbra = mix(UMBRA_CENTER_TINT, UMBRA_EDGE_TINT, smoothstep(0.0, shadowRadii.x, radius));
  float penumbraShare = (radius - shadowRadii.x) / (shadowRadii.y - shadowRadii.x);
  vec3 penumbra = vec3(mix(0.45, 1.0, penumbraShare));
  return mix(umbra, penumbra, smoothstep(-0.1, 0.1, penumbraShare));
}

// Returns the reflected light, and in alpha the share of the pixel that is lit.
vec4 shadeSphere(vec3 normal, float row, float radiusPx) {
  vec3 east = cross(northPole.xyz, primeMeridian.xyz);
  float longitudeRad = atan(dot(normal, east), dot(normal, primeMeridian.xyz) + 1e-6);
  float colatitudeRad = acos(clamp(dot(normal, northPole.xyz), -1.0, 1.0));
  vec2 uv = vec2(0.5 + longitudeRad / (2.0 * PI), colatitudeRad / PI);
  vec3 albedo = sampleAtlas(uv, row, 2.0 * PI * radiusPx);

  float incidence = dot(normal, lightDirection);
  float litShare = clamp(incidence * radiusPx + 0.5, 0.0, 1.0);
  float light = max(incidence, 0.0);
  if (row != MOON_ROW) {
    // A planet with a bright halo stays bright up to its terminator, as a crescent Venus does.
    float terminatorBrightness = max(haloShape.r, 0.45);
    return vec4(albedo * litShare * mix(terminatorBrightness, 1.15, sqrt(light)), litShare);
  }

  // Lommel-Seeliger law: the full Moon is as bright at its limb as at its center.
  float reflectance = 0.75 + 0.75 * sqrt(min(2.0 * light / (light + normal.z + 1e-3), 1.2));
  vec3 sunlightColor = reflectance * computeEclipseTint();
  // Earthshine is strongest at new Moon, and lost in a bright sky.
  float earthshine = (0.12 - 0.1 * lightDirection.z) * max(1.0 - 2.0 * skyColorAndRadiusPx.g, 0.0);
  vec3 earthshineColor = earthshine * vec3(0.8, 0.9, 1.1);
  return vec4(albedo * mix(earthshineColor, sunlightColor, litShare), litShare);
}

float computeEllipseCoverage(vec2 point, vec2 semiAxes, float radiusPx) {
  vec2 unitPoint = point / semiAxes + 1e-5;
  float radius = length(unitPoint);
  return clamp(0.5 - radiusPx * (radius - 1.0) * radius / length(unitPoint / semiAxes), 0.0, 1.0);
}

// Returns premultiplied color. point.y runs along the projected pole.
vec4 shadeRing(vec2 point, float radiusPx) {
  // An edge-on ring stays a hairline.
  vec2 axes = vec2(1.0, max(abs(northPole.z), 0.25 / radiusPx));
  float coverage = computeEllipseCoverage(point, RING_OUTER * axes, radiusPx)
    - computeEllipseCoverage(point, RING_INNER * axes, radiusPx);
  float u = (length(point / axes) - RING_INNER) / (RING_OUTER - RING_INNER);
  float density = sampleAtlas(vec2(clamp(u, 0.05, 0.9), 0.5), RING_ROW, 2.0 * radiusPx).r;
  return vec4(0.93, 0.86, 0.72, 1.0) * max(coverage, 0.0) * density;
}

void main() {
  float row = primeMeridian.w;
  float radiusPx = skyColorAndRadiusPx.w;
  vec3 skyColor = skyColorAndRadiusPx.rgb;
  vec3 tint = tintAndOpacity.rgb;
  vec3 haloColor = tint * computeHalo(row) * (1.0 - skyColor);
  vec4 color = vec4(haloColor, 0.0);

  if (length(offset) < (row == SATURN_ROW ? RING_OUTER : 1.0) + 1.0 / radiusPx) {
    vec2 poleAxis = normalize(northPole.xy + 1e-6);
    float poleOffset = dot(offset, poleAxis);
    vec2 spherePoint = offset + poleAxis * poleOffset * (northPole.w - 1.0);
    float radius = length(spherePoint);
    float coverage = clamp((1.0 - radius) * radiusPx + 0.5, 0.0, 1.0);
    vec3 normal = vec3(spherePoint / max(radius, 1.0), sqrt(max(1.0 - radius * radius, 0.0)));

    // The disc is opaque, and the sky's own light lies in front of it.
    vec4 surface =
      row == SUN_ROW ? vec4(shadeSun(normal), 1.0) : shadeSphere(normal, row, radiusPx);
    vec3 light = min(tint * surface.rgb, 1.0);
    light += haloColor * mix(0.3, 0.8, surface.a) * (1.0 - light);
    vec3 discColor =
      light + skyColor * (1.0 - (row == SUN_ROW ? light : vec3(max(light.r, light.b))));
    color = mix(color, vec4(discColor, 1.0), coverage);

    if (row == SATURN_ROW) {
      vec4 ring = shadeRing(vec2(dot(offset, vec2(poleAxis.y, -poleAxis.x)), poleOffset), radiusPx);
      bool isBehindGlobe = poleOffset * northPole.z > 0.0;
      ring *= vec4(tint, 1.0) * (isBehindGlobe ? 1.0 - coverage : 1.0);
      color = ring + color * (1.0 - ring.a);
    }
  }
  fragmentColor = vec4(applyNightMode(color.rgb), color.a) * tintAndOpacity.a;
}
`;

export const BODY_SHADERS: LayerShaders = { vertexShader, fragmentShader };
