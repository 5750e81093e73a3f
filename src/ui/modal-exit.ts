// iOS freezes touches if a sheet or a system picker opens while another is still closing.
import { useEffect, useEffectEvent } from "react";
import { Platform, type ModalProps } from "react-native";

const MUST_WAIT = Platform.OS === "ios";
const PICKER_EXIT_MS = 600;

/** Hides a modal once `onExit` is given. It must stay mounted, or its dismissal is never reported. */
export function useModalExit(onExit: (() => void) | undefined): ModalProps {
  const visible = onExit === undefined;
  const exitAtOnce = useEffectEvent(() => onExit?.());
  useEffect(() => {
    if (!visible && !MUST_WAIT) exitAtOnce();
  }, [visible]);
  return { visible, onDismiss: MUST_WAIT ? onExit : undefined };
}

/** A system picker answers as it starts to close, and its library has no event for the end. */
export async function waitForPickerExit(): Promise<void> {
  if (MUST_WAIT) await new Promise((done) => setTimeout(done, PICKER_EXIT_MS));
}
