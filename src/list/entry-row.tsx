import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openEntry } from "@/entries/open-entry";
import type { Note, SpeedDial } from "@/model/records";
import { DraftMark } from "@/notes/draft-mark";
import type { Term } from "@/search/query";
import { MarkedText } from "@/ui/marked-text";
import { space } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";
import { passagesFor } from "./passages";
import { SwipeToDelete } from "./swipe-to-delete";

interface EntryRowProps {
  entry: SpeedDial;
  notes: readonly Note[];
  query: string;
  terms: Term[];
  codeWidth: number | null;
  isSwiped: boolean;
  onSwipe: (entryId: string | null) => void;
  onDelete: (entry: SpeedDial) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  notes,
  query,
  terms,
  codeWidth,
  isSwiped,
  onSwipe,
  onDelete,
}: EntryRowProps) {
  const { t } = useTranslation();
  const { code, name, phone, others } = passagesFor(entry, notes, terms);
  const onOpenChange = useCallback(
    (isOpen: boolean) => onSwipe(isOpen ? entry.id : null),
    [onSwipe, entry.id],
  );
  return (
    <SwipeToDelete isOpen={isSwiped} onOpenChange={onOpenChange} onDelete={() => onDelete(entry)}>
      <Touchable
        testID={`entry-${entry.code}`}
        subject={entry.id}
        ignoresSwipes
        onPress={() => (isSwiped ? onSwipe(null) : openEntry(entry.id, query.trim()))}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={() => onDelete(entry)}
        style={[styles.row, codeWidth !== null && styles.columns]}
      >
        <MarkedText
          {...code}
          digits
          weight="medium"
          style={[styles.code, { minWidth: codeWidth }]}
        />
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
          <DraftMark entryId={entry.id} />
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  columns: { flexDirection: "row", gap: space.md },
  code: { flexShrink: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
  line: { textAlign: "left" },
});
