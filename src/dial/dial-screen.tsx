import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "@/ui/appearance";
import { Page } from "@/ui/page";
import { useHardwareKeys } from "./input/hardware-keys";
import { useFreshCode } from "./input/use-fresh-code";
import { layOutDial, PANE_GAP } from "./layout";
import { CallButton } from "./pad/call-button";
import { Numpad } from "./pad/numpad";
import { Readout } from "./readout";
import { SpokenMatch } from "./results/spoken-match";
import { useLabels } from "./use-labels";
import { useRehearsal } from "./use-rehearsal";

export function DialScreen() {
  useFreshCode();
  useHardwareKeys();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = useTextScale();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const layout = useMemo(() => layOutDial({ width, height }, scale), [width, height, scale]);

  const view = useRehearsal();
  const labels = useLabels();

  const numpad = <Numpad keySize={layout.key} />;
  return (
    <Page isFullWidth>
      <SpokenMatch />
      <View ref={view} style={styles.panes}>
        <View style={{ width: layout.width }}>
          <Readout layout={layout} labels={labels} />
          {!layout.hasTwoPanes && numpad}
          <CallButton layout={layout} labels={labels} />
        </View>
        {layout.hasTwoPanes && numpad}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", justifyContent: "center", gap: PANE_GAP },
});
