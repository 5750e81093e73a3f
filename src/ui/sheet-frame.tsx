import { useEffect, type PropsWithChildren } from "react";
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "./appearance";
import { useModalExit } from "./modal-exit";
import { COLUMN_WIDTH, radius, space } from "./theme";
import { TouchLayer } from "./touch/controls";
import { Touchable } from "./touchable";

interface SheetFrameProps extends PropsWithChildren {
  label: string;
  isRoomy: boolean;
  onClose(): void;
  onExit: (() => void) | undefined;
}

// Left to itself, a modal turns an iPhone upright.
const ORIENTATIONS: ModalProps["supportedOrientations"] = [
  "portrait",
  "portrait-upside-down",
  "landscape",
];

/** A panel at the foot of a dimmed screen, with each platform's ways to close it. */
export function SheetFrame({ label, isRoomy, onClose, onExit, children }: SheetFrameProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const exit = useModalExit(onExit);
  const gap = isRoomy ? space.lg : space.sm;

  // While a field has the focus, any scroll view around the sheet would take its first tap.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
      {...exit}
    >
      <TouchLayer
        style={[styles.scrim, { paddingTop: top + gap, paddingLeft: left, paddingRight: right }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { gap, paddingTop: gap + space.sm, paddingBottom: bottom + gap }]}
        >
          {children}
        </View>
        <Touchable
          aria-hidden
          role="none"
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </TouchLayer>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    backgroundColor: colors.scrim,
  },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
}));
