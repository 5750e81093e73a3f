import type { PropsWithChildren } from "react";
import { SystemBars } from "react-native-edge-to-edge";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppearanceProvider } from "@/ui/appearance";
import { TouchLayer } from "@/ui/touch/controls";
import { Backdrop } from "./backdrop";

const FILL = { flex: 1 };

/** What every screen stands in, the failure screens too. */
export function Frame({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider preload={false}>
        <AppearanceProvider>
          <SystemBars style="auto" />
          <Backdrop>
            <TouchLayer role="main" style={FILL}>
              {children}
            </TouchLayer>
          </Backdrop>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
