import type { ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

interface JumpButtonProps {
  label: string;
  timeText: string;
  detail?: string;
  onPress: () => void;
}

/** A named time, such as sunset, that a tap goes to. */
export const JumpButton = ({ label, timeText, detail, onPress }: JumpButtonProps): ReactElement => (
  <Touchable
    aria-label={[label, timeText, detail].filter(Boolean).join(', ')}
    className="grow items-center justify-center rounded-lg bg-raised px-1 py-1.5"
    onPress={onPress}
  >
    <Typography variant="caption" color="muted" className="text-center">
      {label}
    </Typography>
    <Typography variant="label" className="text-center">
      {timeText}
    </Typography>
    {detail !== undefined && (
      <Typography variant="caption" color="muted" className="text-center">
        {detail}
      </Typography>
    )}
  </Touchable>
);
