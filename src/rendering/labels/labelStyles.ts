import type { Color } from 'three';

import { parseColor, SELECTION_COLOR } from '../color';

/** A side of the anchor (x right, y down, from −1 to 1), and extra distance in line heights. */
export interface LabelSlot {
  x: number;
  y: number;
  distanceLines: number;
}

export interface LabelStyle {
  color: Color;
  fontSizePt: number;
  /** In order of preference. */
  slots: LabelSlot[];
  /** Capitals with wide letter spacing, as atlases set the names of regions. */
  isSpacedCapitals?: boolean;
  /** Other labels keep off its object, and it may cross the edge of the view to find a slot. */
  isEssential?: boolean;
}

type Side = [x: number, y: number];

const createSlots = (sides: Side[], distancesLines: number[]): LabelSlot[] =>
  distancesLines.flatMap((distanceLines) => sides.map(([x, y]) => ({ x, y, distanceLines })));

// prettier-ignore
const AXIAL_SIDES: Side[] = [[1, 0], [-1, 0], [0, 1], [0, -1]];
// prettier-ignore
const DIAGONAL_SIDES: Side[] = [[1, -1], [1, 1], [-1, -1], [-1, 1]];
// prettier-ignore
const REGION_SIDES: Side[] = [[0, 1], [0, -1], [0, 0], [0.6, 1], [-0.6, 1], [0.6, -1], [-0.6, -1]];

const ADJACENT_SLOTS = createSlots(AXIAL_SIDES, [0]);
const SURROUNDING_SLOTS = createSlots(
  [...AXIAL_SIDES, ...DIAGONAL_SIDES],
  [0, 0.7, 1.4, 2.5, 4, 6],
);
const REGION_SLOTS = createSlots(REGION_SIDES, [0, 1.3]);
const ABOVE_SLOTS = createSlots([[0, -1]], [0]);
const CORNER_SLOTS = createSlots([[1, -1]], [0]);

const REGION_STYLE = { fontSizePt: 10.5, slots: REGION_SLOTS, isSpacedCapitals: true };
const ESSENTIAL_STYLE = { slots: SURROUNDING_SLOTS, isEssential: true };

export const LABEL_STYLES = {
  selection: { ...ESSENTIAL_STYLE, color: SELECTION_COLOR, fontSizePt: 14 },
  regionSelection: {
    ...REGION_STYLE,
    color: SELECTION_COLOR,
    fontSizePt: 13,
    slots: [...REGION_SLOTS, ...SURROUNDING_SLOTS],
    isEssential: true,
  },
  body: { ...ESSENTIAL_STYLE, color: parseColor('#ffe9bd'), fontSizePt: 13 },
  faintBody: { ...ESSENTIAL_STYLE, color: parseColor('#b8ad96'), fontSizePt: 10.5 },
  brightStar: { ...ESSENTIAL_STYLE, color: parseColor('#e4e9f2'), fontSizePt: 12 },
  star: { color: parseColor('#aab3c4'), fontSizePt: 11, slots: ADJACENT_SLOTS },
  deepSky: { color: parseColor('#9cc9c2'), fontSizePt: 11, slots: ADJACENT_SLOTS },
  constellation: { ...REGION_STYLE, color: parseColor('#8aa9de') },
  asterism: { color: parseColor('#e8b08c'), fontSizePt: 11.5, slots: REGION_SLOTS },
  cardinalPoint: {
    color: parseColor('#ffffff'),
    fontSizePt: 17,
    slots: createSlots(
      [
        [0, -1],
        [0, 1],
      ],
      [0, 1],
    ),
  },
  intercardinalPoint: { color: parseColor('#c9d1de'), fontSizePt: 12, slots: ABOVE_SLOTS },
  ecliptic: { color: parseColor('#d9bd68'), fontSizePt: 10.5, slots: ABOVE_SLOTS },
  equatorialGrid: { color: parseColor('#6fa9b2'), fontSizePt: 10, slots: CORNER_SLOTS },
  horizontalGrid: { color: parseColor('#b59d7e'), fontSizePt: 10, slots: CORNER_SLOTS },
} satisfies Record<string, LabelStyle>;
