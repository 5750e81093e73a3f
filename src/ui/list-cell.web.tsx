import { useEffect, useRef } from "react";
import { View, type LayoutRectangle, type ViewProps } from "react-native";

interface ListCellProps extends Pick<ViewProps, "children" | "style"> {
  onLayout?(event: { nativeEvent: { layout: LayoutRectangle } }): void;
}

/**
 * A browser reports a row's new size but not its new position. With gaps between the positions
 * that it knows, a list cannot find the end of its window, and draws every row that it has.
 */
export function ListCell({ children, style, onLayout }: ListCellProps) {
  const view = useRef<View>(null);
  useEffect(() => {
    view.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } }),
    );
  });
  return (
    <View ref={view} style={style} onLayout={onLayout}>
      {children}
    </View>
  );
}
