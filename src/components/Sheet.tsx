import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type FlatListProps, useWindowDimensions, View } from 'react-native';
import { Modalize, type ModalizeProps } from 'react-native-modalize';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useServices } from '@/hooks/useServices';
import { applyOpacity } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { ModalPortal } from './ModalPortal';
import { SheetHeader } from './SheetHeader';
import { IsInsideSheetContext } from './Touchable';

const ANIMATION_MS = 220;
const LANDSCAPE_WIDTH_PT = 380;
const LANDSCAPE_LIST_WIDTH_PT = 620;
const TOP_MARGIN_PT = 12;

interface SheetProps<Item> {
  title: string;
  subtitle?: string;
  /** Read by a screen reader when the sheet opens, in place of the title and subtitle. */
  spokenTitle?: string;
  /** A control beside the close button. */
  headerAction?: ReactNode;
  /** Fixed above the scrolling content. */
  toolbar?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /**
   * In portrait the sheet fits `children`, up to this fraction of the window height. In landscape
   * it stands at the side, and may use the whole height.
   */
  maxHeightFraction?: number;
  /** Replaces `children` with a virtualized list. The sheet then has the full height. */
  listProps?: FlatListProps<Item>;
  children?: ReactNode;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed: () => void;
}

const SheetPanel = <Item,>({
  title,
  subtitle,
  spokenTitle,
  headerAction,
  toolbar,
  footer,
  maxHeightFraction = 0.6,
  listProps,
  children,
  onClosed,
}: SheetProps<Item>): ReactElement => {
  const { screenReader } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollProps();
  const { width, height } = useWindowDimensions();
  const animationConfig = { timing: { duration: useReducedMotion() ? 0 : ANIMATION_MS } };
  const modalizeRef = useRef<Modalize>(null);
  const titleRef = useRef<View>(null);

  useEffect(() => modalizeRef.current?.open(), []);

  const isLandscape = useIsLandscape();
  const fullHeight = height - insets.top - TOP_MARGIN_PT;
  const maxHeight = isLandscape ? fullHeight : Math.min(fullHeight, height * maxHeightFraction);
  const contentProps: ModalizeProps = listProps
    ? {
        modalHeight: fullHeight,
        flatListProps: { ...scrollProps, ...listProps } as ModalizeProps['flatListProps'],
      }
    : {
        adjustToContentHeight: true,
        modalTopOffset: height - maxHeight,
        scrollViewProps: scrollProps,
        children: <View className="gap-4 px-4 pb-4">{children}</View>,
      };

  return (
    <IsInsideSheetContext.Provider value>
      <View role="dialog" aria-label={title} aria-modal className="absolute inset-0">
        <Modalize
          ref={modalizeRef}
          // With its tap gesture on, Modalize intercepts presses on Android.
          tapGestureEnabled={false}
          // An edge-to-edge Android window does not resize for the keyboard.
          avoidKeyboardLikeIOS
          disableScrollIfPossible={false}
          handlePosition="inside"
          openAnimationConfig={animationConfig}
          closeAnimationConfig={animationConfig}
          overlayStyle={{ backgroundColor: applyOpacity(palette.input, 0.15) }}
          handleStyle={{ backgroundColor: palette.outline, width: 36, height: 4 }}
          modalStyle={[
            {
              backgroundColor: palette.background,
              borderColor: palette.hairline,
              borderTopWidth: 1,
            },
            isLandscape && {
              alignSelf: 'flex-end',
              width: Math.min(width, listProps ? LANDSCAPE_LIST_WIDTH_PT : LANDSCAPE_WIDTH_PT),
              marginRight: insets.right,
            },
          ]}
          HeaderComponent={
            <View>
              <SheetHeader
                title={title}
                subtitle={subtitle}
                spokenTitle={spokenTitle}
                action={headerAction}
                titleRef={titleRef}
                onClose={() => modalizeRef.current?.close()}
              />
              {toolbar}
            </View>
          }
          FooterComponent={<View style={{ paddingBottom: insets.bottom }}>{footer}</View>}
          onOpened={() => titleRef.current && screenReader.moveFocus(titleRef.current)}
          onClosed={onClosed}
          {...contentProps}
        />
      </View>
    </IsInsideSheetContext.Provider>
  );
};

/** The only user of Modalize. Mount it for each opening: a reused one flickers on Android. */
export const Sheet = <Item,>(props: SheetProps<Item>): ReactElement => (
  <ModalPortal>
    <SheetPanel {...props} />
  </ModalPortal>
);
