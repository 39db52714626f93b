import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

const LOOP_PATH =
  'M0 0C28-30 48-46 72-46a46 46 0 0 1 0 92C48 46 28 30 0 0S-48-46-72-46a46 46 0 0 0 0 92C-48 46-28 30 0 0';
const ARROWHEADS_PATH = 'M68-53l8 7-8 7M76 39l-8 7 8 7M-68-53l-8 7 8 7M-76 39l8 7-8 7';
const PHONES = [
  { transform: 'translate(-118 0) rotate(-24) scale(0.6 0.8)', color: 'outline' },
  { transform: 'translate(118 0) rotate(70) scale(0.8 0.7)', color: 'outline' },
  { transform: 'rotate(24)', color: 'foreground' },
] as const;

/** A phone in three poses along the calibration movement. */
export const FigureEight = (): ReactElement => {
  const { t } = useTranslation('sensors');
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('calibration.picture')} className="h-36">
      <Svg width="100%" height="100%" viewBox="-150 -66 300 132">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d={LOOP_PATH} stroke={palette.accent} strokeDasharray="1 7" />
          <Path d={ARROWHEADS_PATH} stroke={palette.accent} />
          {PHONES.map(({ transform, color }) => (
            <G key={transform} transform={transform} stroke={palette[color]}>
              <Rect x={-17} y={-32} width={34} height={64} rx={7} fill={palette.background} />
              <Path d="M-4-26h8M-6 26h12" />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
};
