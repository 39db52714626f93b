import { type Dispatch, memo, type ReactElement, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

/** In alphabetical order, because ten keys of 44 pt do not fit across a phone. */
const CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz1234567890'];

interface KeyGridProps {
  onChangeText: Dispatch<SetStateAction<string>>;
}

/** Replaces the system keyboard, which cannot be drawn in red. */
export const KeyGrid = memo(function KeyGrid({ onChangeText }: KeyGridProps): ReactElement {
  const { t } = useTranslation('search');

  const renderKey = (
    label: string,
    face: ReactNode,
    editText: (text: string) => string,
  ): ReactElement => (
    <Touchable
      key={label}
      aria-label={label}
      className="h-11 grow basis-11 p-0.5"
      onPress={() => onChangeText(editText)}
    >
      <View className="flex-1 items-center justify-center rounded-md bg-raised">{face}</View>
    </Touchable>
  );

  return (
    <View
      role="group"
      aria-label={t('keys.label')}
      className="flex-row flex-wrap border-t border-hairline p-1"
    >
      {CHARACTERS.map((character) =>
        renderKey(
          character,
          <Typography variant="emphasis" maxFontSizeMultiplier={1.5}>
            {character.toUpperCase()}
          </Typography>,
          (text) => text + character,
        ),
      )}
      {renderKey(
        t('keys.space'),
        <Icon name="keyboard-space" color="foreground" />,
        (text) => `${text} `,
      )}
      {renderKey(t('keys.delete'), <Icon name="backspace-outline" color="foreground" />, (text) =>
        text.slice(0, -1),
      )}
    </View>
  );
});
