import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openSheet } from '@/actions/sheets';
import type { Camera } from '@/camera/camera';
import { FloatingButton } from '@/components/FloatingButton';
import { Icon } from '@/components/Icon';
import { PassThroughView } from '@/components/PassThroughView';

import { CompassButton } from './CompassButton';
import { Readout } from './Readout';
import { ToggleBar } from './ToggleBar';

interface SkyControlsProps {
  camera: Camera;
  /** Stands between the readout and the buttons. */
  centerContent: ReactNode;
}

/** The readout, the round buttons and the toggle bar, at the bottom of the sky. */
export const SkyControls = ({ camera, centerContent }: SkyControlsProps): ReactElement => {
  const { t } = useTranslation('sky');
  const [isBarExpanded, setIsBarExpanded] = useState(true);
  return (
    <>
      <PassThroughView className="flex-row flex-wrap items-center gap-2">
        <Readout camera={camera} />
        {centerContent && <PassThroughView className="flex-1">{centerContent}</PassThroughView>}
        <PassThroughView className="ml-auto flex-row gap-1.5">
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
