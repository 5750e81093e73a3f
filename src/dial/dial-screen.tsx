import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLastCalledId } from "@/calling/calls";
import { useDirectory } from "@/store/app-store";
import { Page } from "@/ui/page";
import { TAB_BAR_HEIGHT } from "@/ui/theme";
import { CallButton } from "./call-button";
import { CodeDisplay } from "./code-display";
import { useDial } from "./dial-store";
import { useHardwareKeys } from "./key-input";
import { layOutDial } from "./layout";
import { Numpad } from "./numpad";
import { SpokenMatch } from "./spoken-match";
import { UpperArea } from "./upper-area";
import { useFreshCode } from "./use-fresh-code";

export function DialScreen() {
  useFreshCode();
  useHardwareKeys();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = layOutDial({
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom - TAB_BAR_HEIGHT,
  });

  const isEmpty = useDirectory((directory) => directory.entries.size === 0);
  const hasLastCall = useLastCalledId() !== null;
  const wantsDisplayRoom = layout.isTight && (isEmpty || hasLastCall);
  const lendsDisplayRoom = useDial((dial) => wantsDisplayRoom && dial.code === "");

  const column = (
    <View style={[styles.column, { width: layout.width }]}>
      <SpokenMatch />
      <UpperArea layout={layout} />
      {!lendsDisplayRoom && <CodeDisplay width={layout.width} />}
      <Numpad keyHeight={layout.keyHeight} />
      <CallButton width={layout.width} />
    </View>
  );
  return <Page>{layout.scrolls ? <ScrollView>{column}</ScrollView> : column}</Page>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, alignSelf: "center" },
});
