import { KM_PER_AU } from '@/astronomy/constants';
import { getObjectDesignations, getObjectName } from '@/catalog/skyObjects';
import { formatAngularSize, roundToSignificantDigits } from '@/helpers/angleFormat';
import { getObjectType } from '@/helpers/objectType';
import { i18n } from '@/locales/i18n';

import type { ObjectDetails } from './computeObjectDetails';
import { describeIllumination } from './describeObject';

export interface Fact {
  label: string;
  value: string;
}

/** Each color applies below its B−V limit. The limits are near those of the spectral classes. */
const STAR_COLORS = [
  { name: 'blueWhite', maxBvColor: -0.02 },
  { name: 'white', maxBvColor: 0.3 },
  { name: 'yellowWhite', maxBvColor: 0.58 },
  { name: 'yellow', maxBvColor: 0.95 },
  { name: 'orange', maxBvColor: 1.45 },
] as const;

const describeStarColor = (bvColor: number): string => {
  const name = STAR_COLORS.find(({ maxBvColor }) => bvColor < maxBvColor)?.name ?? 'orangeRed';
  return i18n.t(`object:starColors.${name}`);
};

const describeDistance = ({ object, bodyState }: ObjectDetails): string | null => {
  if (object.kind === 'star' && object.distanceLy !== null) {
    // The parallax of a distant star supports no more than two digits.
    return i18n.t('object:values.lightYears', {
      value: roundToSignificantDigits(object.distanceLy, 2),
    });
  }
  if (!bodyState) return null;

  const distanceKm = bodyState.distanceAu * KM_PER_AU;
  return getObjectType(object) === 'moon'
    ? i18n.t('object:values.km', { value: roundToSignificantDigits(distanceKm, 4) })
    : i18n.t('object:values.millionKm', {
        value: roundToSignificantDigits(distanceKm / 1e6, 3),
        distanceAu: bodyState.distanceAu.toFixed(2),
      });
};

const describePhase = ({ object, bodyState, moonPhase }: ObjectDetails): string | null => {
  if (moonPhase) {
    const name = i18n.t(`object:moonPhases.${moonPhase.name}`);
    return `${name}, ${describeIllumination(moonPhase.illuminatedFraction)}`;
  }
  const isPlanet = getObjectType(object) === 'planet';
  return isPlanet && bodyState ? describeIllumination(bodyState.illuminatedFraction) : null;
};

const describeSize = ({ object, bodyState }: ObjectDetails): string | null => {
  if (bodyState) return formatAngularSize(bodyState.angularDiameterDeg * 60);
  if (object.kind !== 'deepSky') return null;
  return [...new Set([object.majorAxisArcmin, object.minorAxisArcmin])]
    .filter((axisArcmin) => axisArcmin !== null)
    .map(formatAngularSize)
    .join(' × ');
};

/** Returns the facts that apply to the object, in display order. */
export const listObjectFacts = (details: ObjectDetails): Fact[] => {
  const { object, constellation, brightestStar } = details;
  const entries = [
    ['meaning', object.kind === 'constellation' && object.meaning],
    ['brightestStar', brightestStar && getObjectName(brightestStar)],
    ['constellation', constellation?.name],
    ['distance', describeDistance(details)],
    ['phase', describePhase(details)],
    ['size', describeSize(details)],
    ['color', object.kind === 'star' && describeStarColor(object.bvColor)],
    [
      object.kind === 'constellation' ? 'abbreviation' : 'designations',
      getObjectDesignations(object).join(', '),
    ],
  ] as const;
  return entries.flatMap(([name, value]) =>
    value ? { label: i18n.t(`object:facts.${name}`), value } : [],
  );
};
