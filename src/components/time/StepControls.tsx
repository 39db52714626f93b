import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { returnToLiveTime, stepDays, stepHours } from '@/actions/time';
import { Grid } from '@/components/Grid';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';

interface StepButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** Five `Button`s, with their side padding, do not fit a 360 pt screen. */
const StepButton = ({ label, isPrimary = false, onPress }: StepButtonProps): ReactElement => (
  <Touchable
    className={`grow justify-center rounded-lg ${isPrimary ? 'bg-primary' : 'bg-raised'}`}
    onPress={onPress}
  >
    <Typography variant="label" className="text-center">
      {label}
    </Typography>
  </Touchable>
);

export const StepControls = memo(function StepControls(): ReactElement {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const { timeZone } = useObserver();
  return (
    <Grid columnCount={5}>
      <StepButton label={t('steps.previousDay')} onPress={() => stepDays(clock, -1, timeZone)} />
      <StepButton label={t('steps.previousHour')} onPress={() => stepHours(clock, -1, timeZone)} />
      <StepButton label={t('now')} isPrimary onPress={returnToLiveTime} />
      <StepButton label={t('steps.nextHour')} onPress={() => stepHours(clock, 1, timeZone)} />
      <StepButton label={t('steps.nextDay')} onPress={() => stepDays(clock, 1, timeZone)} />
    </Grid>
  );
});
