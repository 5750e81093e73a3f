import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CapTextScale, themedStyles } from "./appearance";
import { Button, ButtonRow, shareRow } from "./button";
import { Message } from "./message";
import { Settling } from "./settling";
import { Text } from "./text";
import { COLUMN_WIDTH, PINNED_SCALE, radius, space } from "./theme";

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel?: string;
  /** Pinned beside the button that closes the sheet. */
  action?: ReactNode;
  /** Pinned above the buttons, where it cannot be scrolled out of sight. */
  error?: string;
  /** Work that cannot be cancelled is running: it is named, and the sheet stays. */
  pendingLabel?: string;
  onClose(): void;
}

/** Open for as long as it is mounted. The title and buttons stay put while the body scrolls. */
export function Sheet({
  title,
  closeLabel,
  action,
  error,
  pendingLabel,
  children,
  ...props
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function onClose(): void {
    if (!pendingLabel) props.onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Settling style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}
        >
          <CapTextScale at={PINNED_SCALE}>
            <Text
              role="heading"
              aria-level={2}
              size="lead"
              weight="medium"
              numberOfLines={4}
              style={styles.inset}
            >
              {title}
            </Text>
          </CapTextScale>
          <ScrollView
            tabIndex={0}
            style={styles.body}
            contentContainerStyle={[styles.inset, styles.content]}
          >
            {children}
          </ScrollView>
          <View style={[styles.inset, styles.content]}>
            <CapTextScale at={PINNED_SCALE}>
              {error ? <Message>{error}</Message> : null}
              {pendingLabel ? <Message tone="muted">{pendingLabel}</Message> : null}
              <ButtonRow>
                <Button
                  label={closeLabel ?? t("common.cancel")}
                  pending={Boolean(pendingLabel)}
                  onPress={onClose}
                  style={shareRow}
                />
                {action}
              </ButtonRow>
            </CapTextScale>
          </View>
        </View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Settling>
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
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    gap: space.lg,
    paddingTop: space.xl,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  inset: { paddingHorizontal: space.lg, flexShrink: 0 },
  body: { flexGrow: 0 },
  content: { gap: space.md },
}));
