const toRad = (angleDeg: number) => (angleDeg * Math.PI) / 180;

/**
 * The textbook oblique stereographic projection, in spherical trigonometry. It shares no code with
 * the app, so that tests can check where the app draws things.
 */
export const projectIndependently = (target, center, fovDeg: number, { width, height }) => {
  const [altitude, centerAltitude] = [toRad(target.altitudeDeg), toRad(center.altitudeDeg)];
  const azimuthOffset = toRad(target.azimuthDeg - center.azimuthDeg);
  const { sin, cos, tan } = Math;
  const cosSeparation =
    sin(centerAltitude) * sin(altitude) + cos(centerAltitude) * cos(altitude) * cos(azimuthOffset);
  const scale = Math.min(width, height) / 2 / tan(toRad(fovDeg) / 4) / (1 + cosSeparation);
  return {
    x: width / 2 + scale * cos(altitude) * sin(azimuthOffset),
    y:
      height / 2 -
      scale *
        (cos(centerAltitude) * sin(altitude) -
          sin(centerAltitude) * cos(altitude) * cos(azimuthOffset)),
  };
};
