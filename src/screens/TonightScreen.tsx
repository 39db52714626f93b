import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { returnToLiveTime } from '@/actions/time';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TonightList } from '@/components/tonight/TonightList';
import { useAppState } from '@/hooks/useAppState';
import { useTonightInputs } from '@/hooks/useTonightInputs';
import { useTimeStore } from '@/stores/time.store';

export const TonightScreen = (): ReactElement => {
  const { t } = useTranslation(['tonight', 'common']);
  const isFocused = useIsFocused();
  const isVisible = useAppState() !== 'background' && isFocused;
  const inputs = useTonightInputs(isVisible);
  const isLive = useTimeStore((time) => time.live);

  return (
    <Screen
      title={t('common:tabs.tonight')}
      headerAction={
        !isLive && (
          <Button
            variant="secondary"
            icon="history"
            label={t('backToNow')}
            className="max-w-[45%]"
            onPress={returnToLiveTime}
          />
        )
      }
    >
      {inputs && <TonightList {...inputs} isVisible={isVisible} />}
    </Screen>
  );
};
