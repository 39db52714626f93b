import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pausePlayback, setPlaybackSpeed, startPlayback } from '@/actions/time';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import { useTimeStore } from '@/stores/time.store';
import { PLAYBACK_RATES, type PlaybackDirection, type PlaybackSpeed } from '@/types/time';

import { OptionButton } from './OptionButton';

const PLAYBACK_SPEEDS = Object.keys(PLAYBACK_RATES) as PlaybackSpeed[];

/** Starts playback in `direction`, and becomes the pause button while that runs. */
const PlayButton = ({ direction }: { direction: PlaybackDirection }): ReactElement => {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const { timeZone } = useObserver();
  const isPlaying = useTimeStore(({ playback }) => playback?.direction === direction);
  const playLabel = t(direction === 1 ? 'playback.play' : 'playback.reverse');

  return (
    <Touchable
      aria-label={isPlaying ? t('playback.pause') : playLabel}
      className={`items-center justify-center rounded-full ${isPlaying ? 'bg-primary' : 'bg-raised'}`}
      onPress={() => (isPlaying ? pausePlayback(clock) : startPlayback(clock, direction, timeZone))}
    >
      <View style={{ transform: [{ scaleX: direction }] }}>
        <Icon name={isPlaying ? 'pause' : 'play'} color="foreground" sizePt={24} />
      </View>
    </Touchable>
  );
};

export const PlaybackControls = memo(function PlaybackControls(): ReactElement {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const selectedSpeed = useTimeStore((time) => time.playbackSpeed);

  return (
    <View className="flex-row items-center gap-1">
      <PlayButton direction={-1} />
      <PlayButton direction={1} />
      <View className="flex-1 rounded-lg bg-surface">
        <Grid
          role="radiogroup"
          aria-label={t('playback.speed')}
          columnCount={PLAYBACK_SPEEDS.length}
          hasGaps={false}
        >
          {PLAYBACK_SPEEDS.map((speed) => (
            <OptionButton
              key={speed}
              label={t(`playback.speeds.${speed}`)}
              aria-label={t(`playback.speedNames.${speed}`)}
              textVariant="caption"
              isSelected={speed === selectedSpeed}
              onPress={() => setPlaybackSpeed(clock, speed)}
            />
          ))}
        </Grid>
      </View>
    </View>
  );
});
