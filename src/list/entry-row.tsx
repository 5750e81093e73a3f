import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openEntry } from "@/entries/open-entry";
import type { SpeedDial } from "@/model/records";
import { useTextScale } from "@/ui/appearance";
import { MarkedText } from "@/ui/marked-text";
import { Text } from "@/ui/text";
import { PINNED_SCALE, space } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";
import { useSteadyTap } from "@/ui/use-steady-tap";
import { passagesFor } from "./passages";
import type { Word } from "@/search/query";
import type { Searchable } from "@/search/search";
import { SwipeToDelete } from "./swipe-to-delete";

interface EntryRowProps extends Pick<Searchable, "entry" | "notes"> {
  words: Word[];
  isSwiped: boolean;
  onSwipe(entryId: string | null): void;
  onDelete(entry: SpeedDial): void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  notes,
  words,
  isSwiped,
  onSwipe,
  onDelete,
}: EntryRowProps) {
  const { t } = useTranslation();
  const isStacked = useTextScale() > PINNED_SCALE;
  const { name, phone, others } = passagesFor(entry, notes, words);
  const tap = useSteadyTap(entry, ({ id }) => (isSwiped ? onSwipe(null) : openEntry(id)));
  const onOpenChange = useCallback(
    (isOpen: boolean) => onSwipe(isOpen ? entry.id : null),
    [onSwipe, entry.id],
  );
  return (
    <SwipeToDelete isOpen={isSwiped} onOpenChange={onOpenChange} onDelete={() => onDelete(entry)}>
      <Touchable
        testID={`entry-${entry.code}`}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={() => onDelete(entry)}
        {...tap}
        style={[styles.row, !isStacked && styles.columns]}
      >
        <Text digits weight="medium" style={styles.code}>
          {entry.code}
        </Text>
        <View style={styles.words}>
          <MarkedText {...name} style={styles.line} />
          <MarkedText {...phone} digits size="label" tone="muted" />
          {others.map((passage, position) => (
            <MarkedText
              key={position}
              {...passage}
              size="label"
              tone="muted"
              numberOfLines={2}
              style={styles.line}
            />
          ))}
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  columns: { flexDirection: "row", gap: space.md },
  code: { minWidth: 48, flexShrink: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
  line: { textAlign: "left" },
});
