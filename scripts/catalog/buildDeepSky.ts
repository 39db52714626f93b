import assert from 'node:assert/strict';

import { parse } from 'csv-parse/sync';

import type { DeepSkyObject, DeepSkyType } from '@/types/catalog';

import { ADDED_ROW_NAMES, CORRECTIONS, EXCLUDED_ROW_NAMES } from './deepSkyCorrections';
import { assertCount, readSourceText, roundCoordinates } from './sources';

type NgcRow = Record<
  | 'Name'
  | 'Type'
  | 'RA'
  | 'Dec'
  | 'MajAx'
  | 'MinAx'
  | 'PosAng'
  | 'V-Mag'
  | 'B-Mag'
  | 'M'
  | 'Common names',
  string
>;

const MAGNITUDE_LIMIT = 6;
const NAMED_MAGNITUDE_LIMIT = 10;
const IGNORED_NGC_TYPES = ['*', '**', 'Dup', 'NonEx', 'Other'];

const TYPES_BY_NGC_TYPE: Record<string, DeepSkyType> = {
  G: 'galaxy',
  OCl: 'openCluster',
  GCl: 'globularCluster',
  'Cl+N': 'nebula',
  HII: 'nebula',
  Neb: 'nebula',
  RfN: 'nebula',
  PN: 'planetaryNebula',
  SNR: 'supernovaRemnant',
  DrkN: 'darkNebula',
  '*Ass': 'starGroup',
  '**': 'starGroup',
  Other: 'starGroup',
};

const readRows = (fileName: string): NgcRow[] =>
  parse(readSourceText(`astronomy-oracle/data/${fileName}`), { columns: true, delimiter: ';' });

const parseOptionalNumber = (text: string): number | null => (text === '' ? null : Number(text));

const parseSexagesimal = (text: string): number =>
  (text.startsWith('-') ? -1 : 1) *
  text.split(':').reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);

const getMagnitude = (row: NgcRow): number | null =>
  parseOptionalNumber(row['V-Mag'] || row['B-Mag']);

/** OpenNGC treats M102 as a duplicate of M101; observers identify it with NGC 5866. */
const getMessierNumber = (row: NgcRow): number | null => {
  if (row.Name === 'NGC5866') return 102;
  return row.Type === 'Dup' ? null : parseOptionalNumber(row.M);
};

const isBright = (row: NgcRow): boolean =>
  !IGNORED_NGC_TYPES.includes(row.Type) &&
  (getMagnitude(row) ?? Infinity) <=
    (row['Common names'] ? NAMED_MAGNITUDE_LIMIT : MAGNITUDE_LIMIT);

/** Turns `NGC0224` into `NGC 224`. OpenNGC abbreviates Collinder as `Cl`, and atlases as `Cr`. */
const formatRowName = (name: string): string =>
  name.replace(/^([A-Za-z]+)0*/, '$1 ').replace(/^Cl /, 'Cr ');

const listDesignations = (row: NgcRow): [string, ...string[]] => {
  const messierNumber = getMessierNumber(row);
  if (messierNumber === null) return [formatRowName(row.Name)];
  if (/^M\d/.test(row.Name)) return [`M${messierNumber}`];
  return [`M${messierNumber}`, formatRowName(row.Name)];
};

const createObject = (row: NgcRow): DeepSkyObject => {
  const designations = listDesignations(row);
  const id = designations[0].replace(' ', '');
  const type = TYPES_BY_NGC_TYPE[row.Type];
  assert(type, `Row ${row.Name} has the unknown type "${row.Type}"`);
  return {
    kind: 'deepSky',
    id,
    name: row['Common names'].split(',')[0] || null,
    designations,
    type,
    ...roundCoordinates({ raHours: parseSexagesimal(row.RA), decDeg: parseSexagesimal(row.Dec) }),
    magnitude: getMagnitude(row),
    majorAxisArcmin: parseOptionalNumber(row.MajAx),
    minorAxisArcmin: parseOptionalNumber(row.MinAx),
    positionAngleDeg: Number(row.PosAng),
    ...CORRECTIONS[id],
  };
};

/** Returns the Messier objects by number, then the other bright objects. */
export const buildDeepSkyObjects = (): DeepSkyObject[] => {
  const rows = [...readRows('NGC.csv'), ...readRows('addendum.csv')];
  const messierRows = rows
    .filter(getMessierNumber)
    .sort((first, second) => Number(getMessierNumber(first)) - Number(getMessierNumber(second)));
  const brightRows = rows.filter((row) => !getMessierNumber(row) && isBright(row));
  assertCount('Messier objects', messierRows.length, 110);
  assertCount('other bright objects', brightRows.length, 94);

  const objects = [
    ...messierRows,
    ...brightRows.filter(({ Name }) => !EXCLUDED_ROW_NAMES.includes(Name)),
    ...rows.filter(({ Name }) => ADDED_ROW_NAMES.includes(Name)),
  ].map(createObject);

  const correctedObjects = objects.filter(({ id }) => id in CORRECTIONS);
  assertCount('deep-sky ids', new Set(objects.map(({ id }) => id)).size, 207);
  assertCount('corrected objects', correctedObjects.length, Object.keys(CORRECTIONS).length);
  return objects;
};
