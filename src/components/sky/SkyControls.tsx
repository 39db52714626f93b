import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openSheet } from '@/actions/sheets';
import type { Camera } from '@/camera/camera';
import { FloatingButton } from '@/components/FloatingButton';
import { Icon } from '@/components/Icon';
import { PassThroughView } from '@/components/PassThroughView';

import { CompassButton } from './CompassButton';
import { Readout } from './Readout';
import { ToggleBar } from './ToggleBar';

/** The readout, the round buttons and the toggle bar, at the bottom of the sky. */
export const SkyControls = ({ camera }: { camera: Camera }): ReactElement => {
  const { t } = useTranslation('sky');
  const [isBarExpanded, setIsBarExpanded] = useState(true);
  return (
    <>
      <PassThroughView className="flex-row flex-wrap items-center gap-2">
        <Readout camera={camera} />
        <PassThroughView className="grow flex-row justify-end gap-2">
          {!isBarExpanded && (
            <FloatingButton
              label={t('showSwitches')}
              aria-expanded={false}
              onPress={() => setIsBarExpanded(true)}
            >
              <Icon name="layers-outline" color="foreground" />
            </FloatingButton>
          )}
          <FloatingButton label={t('identify')} onPress={() => openSheet('identify')}>
            <Icon name="crosshairs-question" color="foreground" sizePt={24} />
          </FloatingButton>
          <FloatingButton label={t('search')} onPress={() => openSheet('search')}>
            <Icon name="magnify" color="foreground" sizePt={24} />
          </FloatingButton>
          <CompassButton />
        </PassThroughView>
      </PassThroughView>
      {isBarExpanded && <ToggleBar onCollapse={() => setIsBarExpanded(false)} />}
    </>
  );
};
