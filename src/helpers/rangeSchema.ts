import * as v from 'valibot';

/** Accepts a number from `min` to `max`, both included. */
export const createRangeSchema = (
  { min, max }: { min: number; max: number },
  message?: string,
): v.GenericSchema<number> =>
  v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
