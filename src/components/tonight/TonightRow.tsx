import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

/** Up to this text size, the time fits beside the title. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface TonightRowProps extends PropsWithChildren {
  /** An icon, a picture or a date. */
  leading: ReactNode;
  title: string;
  detail?: string;
  timeCaption?: string;
  timeText?: string;
  onPress: () => void;
}

/** A row that ends with the time that it opens. Its children stand below it. */
export const TonightRow = ({
  leading,
  title,
  detail,
  timeCaption,
  timeText,
  onPress,
  children,
}: TonightRowProps): ReactElement => {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <Touchable className="gap-2 px-3 py-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className={`flex-1 ${isInline ? 'flex-row items-center gap-3' : ''}`}>
          <View className={isInline ? 'flex-1' : ''}>
            <Typography variant="emphasis">{title}</Typography>
            {detail !== undefined && (
              <Typography variant="detail" color="muted">
                {detail}
              </Typography>
            )}
          </View>
          {timeText !== undefined && (
            <View className={isInline ? 'items-end' : ''}>
              {timeCaption !== undefined && (
                <Typography variant="caption" color="muted">
                  {timeCaption}
                </Typography>
              )}
              <Typography variant="label">{timeText}</Typography>
            </View>
          )}
        </View>
      </View>
      {children}
    </Touchable>
  );
};
