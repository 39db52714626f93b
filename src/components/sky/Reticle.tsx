import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

/** Marks the center of the view, and leaves the object there uncovered. */
export const Reticle = (): ReactElement => {
  const palette = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={44} height={44} viewBox="-22 -22 44 44">
        <Path
          d="M-20 0h7M13 0h7M0-20v7M0 13v7"
          stroke={palette.foreground}
          strokeOpacity={0.55}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};
