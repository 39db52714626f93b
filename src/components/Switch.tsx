import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';

interface SwitchProps {
  label: string;
  hint: string;
  isOn: boolean;
  onToggle: () => void;
}

/** A row with a switch drawn from views, because the system's cannot be made purely red. */
export const Switch = ({ label, hint, isOn, onToggle }: SwitchProps): ReactElement => (
  <ListRow
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    accessibilityHint={hint}
    title={label}
    subtitle={hint}
    onPress={onToggle}
    trailing={
      <View
        className={`h-7 w-12 flex-row items-center rounded-full border ${isOn ? 'justify-end border-accent bg-primary px-0.5' : 'justify-start border-outline bg-input px-1.5'}`}
      >
        <View
          className={`rounded-full border-2 ${isOn ? 'h-[22px] w-[22px] border-accent bg-accent' : 'h-3.5 w-3.5 border-muted bg-input'}`}
        />
      </View>
    }
  />
);
