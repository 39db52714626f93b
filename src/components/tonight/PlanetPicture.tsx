import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useNightStrength, usePalette } from '@/theme/usePalette';
import type { Body } from '@/types/catalog';

const SIZE_PT = 22;

/** A small sphere in the planet's own color, or in red in night mode. */
export const PlanetPicture = ({ planet }: { planet: Body }): ReactElement => {
  const palette = usePalette();
  const color = useNightStrength() === null ? planet.colorHex : palette.foreground;
  const hasRing = planet.id === 'saturn';
  const gradientId = `sphere-${planet.id}`;

  return (
    <Svg width={SIZE_PT} height={SIZE_PT} viewBox="-11 -11 22 22">
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="35%" r="75%">
          <Stop offset={0.2} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0.25} />
        </RadialGradient>
      </Defs>
      <Circle r={hasRing ? 6 : 9} fill={`url(#${gradientId})`} />
      {hasRing && (
        <Ellipse
          rx={10.5}
          ry={3.2}
          transform="rotate(-20)"
          fill="none"
          stroke={color}
          strokeWidth={1.2}
        />
      )}
    </Svg>
  );
};
