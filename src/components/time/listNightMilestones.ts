import type { Night } from '@/astronomy/night';
import { getBody } from '@/catalog/bodies';
import type { Body } from '@/types/catalog';

export type MilestoneName =
  | 'sunset'
  | 'civilDusk'
  | 'nauticalDusk'
  | 'fullDarkness'
  | 'lowestSun'
  | 'firstLight'
  | 'nauticalDawn'
  | 'civilDawn'
  | 'sunrise'
  | 'moonrise'
  | 'moonset';

export interface NightMilestone {
  name: MilestoneName;
  utcMs: number;
  /** The body that crosses the horizon, if any. */
  body?: Body;
}

type Candidate = [name: MilestoneName, utcMs: number | null | undefined, body?: Body];

/** Returns the milestones that `night` has, in chronological order. */
export const listNightMilestones = (night: Night): NightMilestone[] => {
  const { civil, nautical, astronomical } = night.duskToDawn;
  const candidates: Candidate[] = [
    ['sunset', night.sunsetUtcMs, getBody('sun')],
    ['civilDusk', civil?.startUtcMs],
    ['nauticalDusk', nautical?.startUtcMs],
    astronomical ? ['fullDarkness', astronomical.startUtcMs] : ['lowestSun', night.midnightUtcMs],
    ['firstLight', astronomical?.endUtcMs],
    ['nauticalDawn', nautical?.endUtcMs],
    ['civilDawn', civil?.endUtcMs],
    ['sunrise', night.sunriseUtcMs, getBody('sun')],
    ...night.moonUpIntervals.flatMap(({ startUtcMs, endUtcMs }): Candidate[] => [
      ['moonrise', startUtcMs, getBody('moon')],
      ['moonset', endUtcMs, getBody('moon')],
    ]),
  ];

  // An interval that reaches the edge of the window has no crossing at that end.
  return candidates
    .flatMap(([name, utcMs, body]) => (typeof utcMs === 'number' ? { name, utcMs, body } : []))
    .filter(({ utcMs }) => utcMs > night.window.startUtcMs && utcMs < night.window.endUtcMs)
    .sort((first, second) => first.utcMs - second.utcMs);
};
