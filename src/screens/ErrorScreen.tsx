import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { resetView } from '@/actions/selection';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Typography } from '@/components/Typography';
import { useScrollProps } from '@/hooks/useScrollProps';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Replaces the root layout after an unexpected error, so it brings its own theme. */
export const ErrorScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();

  const handleRetry = (): void => {
    // The open sheet or the selection may be what failed.
    resetView();
    void retry();
  };

  return (
    <ThemeProvider>
      <ScrollView
        className="bg-background"
        contentContainerClassName="grow items-center justify-center gap-4 p-10"
        {...scrollProps}
      >
        <Logo sizePt={64} />
        <Typography role="heading" variant="heading" className="text-center">
          {t('error.title')}
        </Typography>
        <Typography color="muted" className="text-center">
          {t('error.message')}
        </Typography>
        <Button label={t('retry')} className="w-full max-w-60" onPress={handleRetry} />
      </ScrollView>
    </ThemeProvider>
  );
};
