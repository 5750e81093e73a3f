import type { FunctionComponent } from "react";
import type { ViewProps } from "react-native";

type Cell = FunctionComponent<Pick<ViewProps, "children" | "style" | "onLayout">>;

/** A phone tells a list when a row has moved, so the list's own cell will do. */
export const ListCell: Cell | undefined = undefined;
