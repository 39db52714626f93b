import { type Color, MathUtils } from 'three';

import { parseColor } from './color';

const COLOR_NAMES = ['zenith', 'horizon', 'upperGlow', 'lowerGlow', 'ground'] as const;

/** The two glows are on the Sun's side of the sky. */
export interface Lighting extends Record<(typeof COLOR_NAMES)[number], Color> {
  glowStrength: number;
  /** A star of this magnitude is lost in the sky's light. */
  limitingMagnitude: number;
}

type KeyframeRow = [
  sunAltitudeDeg: number,
  zenith: string,
  horizon: string,
  upperGlow: string,
  lowerGlow: string,
  ground: string,
  glowStrength: number,
  limitingMagnitude: number,
];

export const DARK_SKY_LIMITING_MAGNITUDE = 8.5;

const KEYFRAME_ROWS: KeyframeRow[] = [
  [-18, '#03050c', '#162033', '#182236', '#1c2436', '#040609', 0, DARK_SKY_LIMITING_MAGNITUDE],
  [-12, '#050a1a', '#18233f', '#27405e', '#5a4a4c', '#040609', 0.8, 6],
  [-9, '#08112b', '#202c50', '#5d7088', '#c06a3c', '#05070b', 0.95, 4.7],
  [-6, '#0d1b40', '#383f6a', '#c9a583', '#ff7a2e', '#07090d', 1, 3.5],
  [-3, '#172f62', '#6e6890', '#f2c68e', '#ff8530', '#0c1213', 1, 1.4],
  [0, '#234684', '#b398a6', '#ffd89c', '#ff9438', '#18231a', 1, -1.5],
  [5, '#2659a6', '#c4cbd6', '#fdeac4', '#ffc67c', '#33492a', 0.8, -3],
  [14, '#2161bd', '#c2dcf2', '#e4eef6', '#f4f1e6', '#416b30', 0.35, -4],
];

const parseKeyframe = (row: KeyframeRow): Lighting & { sunAltitudeDeg: number } => {
  const [sunAltitudeDeg, zenith, horizon, upperGlow, lowerGlow, ground, ...scalars] = row;
  const [glowStrength, limitingMagnitude] = scalars;
  return {
    sunAltitudeDeg,
    zenith: parseColor(zenith),
    horizon: parseColor(horizon),
    upperGlow: parseColor(upperGlow),
    lowerGlow: parseColor(lowerGlow),
    ground: parseColor(ground),
    glowStrength,
    limitingMagnitude,
  };
};

const KEYFRAMES = KEYFRAME_ROWS.map(parseKeyframe);

export const createLighting = (): Lighting => parseKeyframe(KEYFRAME_ROWS[0]!);

/** Sets `target` to the blend of the two keyframes around `sunAltitudeDeg`. */
export const computeLighting = (sunAltitudeDeg: number, target: Lighting): Lighting => {
  let index = 1;
  while (index < KEYFRAMES.length - 1 && KEYFRAMES[index]!.sunAltitudeDeg < sunAltitudeDeg) {
    index += 1;
  }
  const lower = KEYFRAMES[index - 1]!;
  const upper = KEYFRAMES[index]!;
  const { clamp, inverseLerp, lerp } = MathUtils;
  const weight = clamp(
    inverseLerp(lower.sunAltitudeDeg, upper.sunAltitudeDeg, sunAltitudeDeg),
    0,
    1,
  );

  for (const name of COLOR_NAMES) target[name].lerpColors(lower[name], upper[name], weight);
  target.glowStrength = lerp(lower.glowStrength, upper.glowStrength, weight);
  target.limitingMagnitude = lerp(lower.limitingMagnitude, upper.limitingMagnitude, weight);
  return target;
};
