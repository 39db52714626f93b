import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

interface GridProps extends PropsWithChildren, Pick<ViewProps, 'role' | 'aria-label'> {
  /** At the default text size. Larger text gets fewer columns, unless `hasFixedColumns`. */
  columnCount: number;
  hasFixedColumns?: boolean;
  hasGaps?: boolean;
}

/** Lays out its children in equal columns. A cell whose text does not fit becomes wider. */
export const Grid = ({
  columnCount,
  hasFixedColumns = false,
  hasGaps = true,
  children,
  ...accessibilityProps
}: GridProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const [widthPt, setWidthPt] = useState(0);
  const cellScale = hasFixedColumns ? 1 : Math.max(1, fontScale);
  const scaledColumnCount = Math.max(1, Math.round(columnCount / cellScale));
  // Both widths are slightly short, so that a rounding error never wraps the last cell of a row.
  const cellStyle: ViewStyle =
    hasFixedColumns || widthPt === 0
      ? { width: `${99.9 / scaledColumnCount}%` }
      : { minWidth: (widthPt - 1) / scaledColumnCount, maxWidth: widthPt };

  return (
    <View
      className={`flex-row flex-wrap ${hasGaps ? '-m-0.5' : ''}`}
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
      {...accessibilityProps}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={hasGaps ? 'p-0.5' : ''} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
};
