import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, type ListRenderItemInfo } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AddEntrySheets } from "@/contacts/add-entry-sheets";
import { useAddEntry } from "@/contacts/use-add-entry";
import { DeleteEntrySheet } from "@/entries/delete-entry-sheet";
import type { SpeedDial } from "@/model/records";
import { notesOf } from "@/store/directory";
import { CapTextScale } from "@/ui/appearance";
import { Button } from "@/ui/button";
import { ListCell } from "@/ui/list-cell";
import { Message } from "@/ui/message";
import { Header, Page } from "@/ui/page";
import { PINNED_SCALE, space } from "@/ui/theme";
import { EntryRow } from "./entry-row";
import { SearchField } from "./search-field";
import { useCodeWidth } from "./use-code-width";
import { useFoundEntries, useListedDirectory } from "./use-found-entries";
import { useQuery } from "./use-query";

const LOWEST_ROW = 68;

// Keyed by place, so that typing refills the rows on screen and does not rebuild them.
function placeOf(_: SpeedDial, position: number): string {
  return String(position);
}

export function ListScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const list = useRef<FlatList<SpeedDial>>(null);
  const directory = useListedDirectory();
  const [query, setQuery] = useQuery(directory.entries);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [doomed, setDoomed] = useState<SpeedDial | null>(null);
  const found = useFoundEntries(directory, query);
  const rowsInView = Math.ceil(useWindowDimensions().height / LOWEST_ROW);
  const codeWidth = useCodeWidth(directory.index);
  const addFlow = useAddEntry();

  // No row is still swiped open when the user comes back.
  useFocusEffect(useCallback(() => () => setSwipedId(null), []));

  function changeQuery(text: string): void {
    setQuery(text);
    setSwipedId(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function endDelete(): void {
    setDoomed(null);
    setSwipedId(null);
  }

  function renderRow({ item: entry }: ListRenderItemInfo<SpeedDial>) {
    return (
      <EntryRow
        entry={entry}
        notes={notesOf(directory, entry.id)}
        query={query}
        terms={found.terms}
        codeWidth={codeWidth}
        isSwiped={entry.id === swipedId}
        onSwipe={setSwipedId}
        onDelete={setDoomed}
      />
    );
  }

  function describeEnd(): string | null {
    if (!found.isComplete) return t("list.searching");
    if (found.entries.length > 0) return null;
    return found.terms.length > 0 ? t("list.noMatch", { query: query.trim() }) : t("add.empty");
  }

  const addButton = (
    <Button
      testID="add-entry"
      variant="filled"
      icon="add"
      label={t("add.button")}
      onPress={addFlow.showOptions}
    />
  );
  const end = describeEnd();
  return (
    <Page>
      {/* It measures from its parent, which starts below the status bar. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <Header title={t("tabs.list")} action={addButton} />
        <CapTextScale at={PINNED_SCALE}>
          <SearchField query={query} onChange={changeQuery} />
        </CapTextScale>
        <FlatList
          ref={list}
          data={found.entries}
          keyExtractor={placeOf}
          CellRendererComponent={ListCell}
          initialNumToRender={rowsInView}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          renderItem={renderRow}
          ListFooterComponent={
            end === null ? null : (
              <Message size="body" tone="muted" style={styles.end}>
                {end}
              </Message>
            )
          }
        />
      </KeyboardAvoidingView>
      <AddEntrySheets flow={addFlow} />
      {doomed && <DeleteEntrySheet entry={doomed} onClose={endDelete} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  end: { padding: space.xl, textAlign: "center" },
});
