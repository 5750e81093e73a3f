import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import type { Note, SpeedDial } from "@/model/records";
import { RevealContext, RoomContext, useViewport } from "@/notes/viewport";
import { notesHitBy } from "@/search/reasons";
import { appStore, useNotes } from "@/store/app-store";
import { draftsOf } from "@/store/directory";
import { SectionTitle, Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { linesOf, NEAR, outOfReach, type Line, type Sought } from "./lines";
import { NoteRow } from "./note-row";

interface NoteListProps {
  entry: SpeedDial;
  /** The search that led here, or empty. */
  query: string;
  /** The width of a line of text. */
  width: number;
  header: ReactElement;
}

function findSought(entry: SpeedDial, notes: readonly Note[], query: string): Sought {
  const hits = notesHitBy(entry, notes, query);
  if (hits.length > 0) return { heading: "found", ids: hits.map((note) => note.id) };
  const drafts = draftsOf(appStore.state.getState(), entry.id);
  return { heading: "leftOff", ids: drafts.map((draft) => draft.id) };
}

function keyOf(line: Line): string {
  return typeof line === "string" ? line : line.id;
}

/** An entry's notes under `header`, which scrolls with them. */
export function NoteList({ entry, query, width, header }: NoteListProps) {
  const { t } = useTranslation();
  const { frame, list, room, setRoom, reveal, onScroll } = useViewport<Line>();
  const notes = useNotes(entry.id);
  // Settled on arrival, so that no note changes place while it is being read or edited.
  const [sought] = useState(() => findSought(entry, notes, query));
  const [lifted] = useState(() => outOfReach(notes, sought));
  const lines = useMemo(() => linesOf(notes, lifted), [notes, lifted]);
  const firstHit = sought.heading === "found" ? sought.ids[0] : undefined;

  const renderLine = useCallback(
    ({ item }: ListRenderItemInfo<Line>) =>
      typeof item === "string" ? (
        <View style={styles.heading}>
          <SectionTitle>{t(`notes.${item}`)}</SectionTitle>
        </View>
      ) : (
        <NoteRow
          note={item}
          width={width}
          query={firstHit ? query : ""}
          isFirstHit={item.id === firstHit}
        />
      ),
    [t, width, query, firstHit],
  );

  return (
    <View
      ref={frame}
      style={styles.frame}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      <RevealContext value={reveal}>
        <RoomContext value={room}>
          <FlatList
            ref={list}
            data={lines}
            keyExtractor={keyOf}
            renderItem={renderLine}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <Text size="label" tone="muted" style={styles.heading}>
                {t("notes.none")}
              </Text>
            }
            initialNumToRender={NEAR + lifted.ids.length + lines.length - notes.length}
            windowSize={5}
            // Android would detach a focused field that scrolls out of view.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            contentContainerStyle={styles.content}
          />
        </RoomContext>
      </RevealContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: space.lg },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md },
});
