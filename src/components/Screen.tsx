import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** True for a screen that is pushed over the tabs. */
  hasBackButton?: boolean;
  headerAction?: ReactNode;
}

/** The frame of every screen but the sky: background, safe area and header. */
export const Screen = ({
  title,
  hasBackButton = false,
  headerAction,
  children,
}: ScreenProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <SafeAreaView
        // The tab bar covers the bottom inset in portrait, and the left one in landscape.
        edges={hasBackButton ? ['top', 'right', 'bottom', 'left'] : ['top', 'right']}
        style={{ flex: 1 }}
      >
        <View className="w-full max-w-2xl flex-1 self-center">
          <View
            className={`min-h-14 flex-row items-center gap-1 py-1 pr-4 ${hasBackButton ? 'pl-1' : 'pl-5'}`}
          >
            {hasBackButton && (
              <IconButton
                icon="arrow-left"
                color="foreground"
                label={t('back')}
                onPress={() => router.back()}
              />
            )}
            <Typography
              role="heading"
              variant={hasBackButton ? 'heading' : 'title'}
              className="flex-1"
            >
              {title}
            </Typography>
            {headerAction}
          </View>
          {children}
        </View>
      </SafeAreaView>
    </View>
  );
};
