import { computeBodyState } from './bodyState';
import { MADRID } from './fixtures/scenes';
import { computeSeparationDeg } from './frames';

const computeState = (bodyId, utc) => computeBodyState(bodyId, Date.parse(utc), MADRID);

it.each(['1900-03-01', '2027-01-08', '2027-01-15', '2027-01-22', '2100-09-09'])(
  "turns the Moon's prime meridian to the Earth within the libration on %s",
  (utc) => {
    const { direction, primeMeridian } = computeState('moon', utc);

    expect(computeSeparationDeg(primeMeridian, direction.negate())).toBeLessThan(11.5);
  },
);

it("shows Saturn's rings edge-on at the ring-plane crossing of 23 March 2025", () => {
  const { direction, northPole } = computeState('saturn', '2025-03-23T18:00Z');

  expect(computeSeparationDeg(direction, northPole)).toBeCloseTo(90, 1);
});

it('shows the Sun fully lit', () => {
  expect(computeState('sun', '2027-01-15').illuminatedFraction).toBeCloseTo(1, 9);
});
