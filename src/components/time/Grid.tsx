import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

interface GridProps extends PropsWithChildren, Pick<ViewProps, 'role' | 'aria-label'> {
  /** At the default text size. Larger text gets fewer columns, unless `hasFixedColumns`. */
  columnCount: number;
  hasFixedColumns?: boolean;
  hasGaps?: boolean;
}

/** Lays out its children in cells of equal width. */
export const Grid = ({
  columnCount,
  hasFixedColumns = false,
  hasGaps = true,
  children,
  ...accessibilityProps
}: GridProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const cellScale = hasFixedColumns ? 1 : Math.max(1, fontScale);
  const scaledColumnCount = Math.max(1, Math.round(columnCount / cellScale));
  // Rounded down, so that the sum of a row never exceeds 100% and wraps its last cell.
  const width = `${Math.floor(10_000 / scaledColumnCount) / 100}%` as const;

  return (
    <View className={`flex-row flex-wrap ${hasGaps ? '-m-0.5' : ''}`} {...accessibilityProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={hasGaps ? 'p-0.5' : ''} style={{ width }}>
            {child}
          </View>
        ))}
    </View>
  );
};
