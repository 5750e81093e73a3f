import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CapTextScale, useTextScale } from "./appearance";
import { Button, ButtonRow, shareRow } from "./button";
import { Message } from "./message";
import { SheetFrame } from "./sheet-frame";
import { Text } from "./text";
import { COLUMN_WIDTH, PINNED_SCALE, space } from "./theme";

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel?: string;
  /** Pinned beside the button that closes the sheet. */
  action?: ReactNode;
  /** Pinned above the buttons, where it cannot be scrolled out of sight. */
  error?: string;
  /** Pinned above the buttons too: what they would do. */
  footnote?: string;
  /** Work that cannot be cancelled is running: it is named, and the sheet stays. */
  pendingLabel?: string;
  onClose(): void;
  /** For opening a system picker: once this is given the sheet leaves, and then calls it. */
  onExit?(): void;
}

/** In a lower window, at the usual text size, a pinned title would leave the body too little. */
const ROOMY_HEIGHT = 420;

function useIsRoomy(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  const scale = Math.min(useTextScale(), PINNED_SCALE);
  return useWindowDimensions().height - top - bottom >= ROOMY_HEIGHT * scale;
}

/** The width of a line of text in a card in a sheet. */
export function useSheetLineWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 4 * space.lg - 2;
}

/** Open for as long as it is mounted. The buttons stay put while the body scrolls. */
export function Sheet({ title, error, footnote, pendingLabel, children, ...props }: SheetProps) {
  const { t } = useTranslation();
  const isRoomy = useIsRoomy();

  function onClose(): void {
    if (!pendingLabel) props.onClose();
  }

  const heading = (
    <CapTextScale at={PINNED_SCALE}>
      <Text
        role="heading"
        aria-level={2}
        size="lead"
        weight="medium"
        numberOfLines={isRoomy ? 4 : undefined}
        style={isRoomy && styles.pinned}
      >
        {title}
      </Text>
    </CapTextScale>
  );

  return (
    <SheetFrame label={title} isRoomy={isRoomy} onClose={onClose} onExit={props.onExit}>
      {isRoomy && heading}
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {!isRoomy && heading}
        {children}
      </ScrollView>
      <View style={styles.pinned}>
        <CapTextScale at={isRoomy ? PINNED_SCALE : 1}>
          {error ? <Message>{error}</Message> : null}
          {pendingLabel ? <Message tone="muted">{pendingLabel}</Message> : null}
          {footnote ? <Text size="label">{footnote}</Text> : null}
        </CapTextScale>
        <CapTextScale at={PINNED_SCALE}>
          <ButtonRow>
            <Button
              label={props.closeLabel ?? t("common.cancel")}
              pending={Boolean(pendingLabel)}
              onPress={onClose}
              style={shareRow}
            />
            {props.action}
          </ButtonRow>
        </CapTextScale>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  pinned: { flexShrink: 0, gap: space.sm, paddingHorizontal: space.lg },
  body: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
