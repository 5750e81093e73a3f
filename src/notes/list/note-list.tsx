import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import type { SpeedDial } from "@/model/records";
import { RevealContext, RoomContext, useViewport } from "@/notes/viewport";
import { appStore, useNotes } from "@/store/app-store";
import { draftsOf } from "@/store/directory";
import { ListCell } from "@/ui/list-cell";
import { SectionTitle, Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { arrive, linesOf, NEAR, type Line } from "./lines";
import { NoteRow } from "./note-row";

interface NoteListProps {
  entry: SpeedDial;
  /** The search that led here, or empty. */
  query: string;
  /** The width of a line of text. */
  width: number;
  header: ReactElement;
}

function keyOf(line: Line): string {
  return typeof line === "string" ? line : line.id;
}

/** An entry's notes under `header`, which scrolls with them. */
export function NoteList({ entry, query, width, header }: NoteListProps) {
  const { t } = useTranslation();
  const { frame, list, contentTop, room, setRoom, reveal } = useViewport<Line>();
  const notes = useNotes(entry.id);
  // Settled on arrival, so that no note changes place while it is being read or edited.
  const [arrival] = useState(() =>
    arrive(entry, { notes, query, drafts: draftsOf(appStore.state.getState(), entry.id) }),
  );
  const lines = useMemo(() => linesOf(notes, arrival), [notes, arrival]);
  // Once the notes have changed, a hit that is drawn again must not pull the list back to itself.
  const firstHit = notes === arrival.notes ? arrival.firstHit : undefined;

  const renderLine = useCallback(
    ({ item }: ListRenderItemInfo<Line>) =>
      typeof item === "string" ? (
        <View style={styles.heading}>
          <SectionTitle>{t(`notes.${item}`)}</SectionTitle>
        </View>
      ) : (
        <NoteRow note={item} width={width} query={arrival.query} isFirstHit={item === firstHit} />
      ),
    [t, width, arrival, firstHit],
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
            CellRendererComponent={ListCell}
            ListHeaderComponent={<View ref={contentTop}>{header}</View>}
            ListEmptyComponent={
              <Text size="label" tone="muted" style={styles.heading}>
                {t("notes.none")}
              </Text>
            }
            initialNumToRender={NEAR + arrival.lifted.length + lines.length - notes.length}
            windowSize={5}
            // Android would detach a focused field that scrolls out of view.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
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
