import { useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, type ListRenderItemInfo } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { AddEntrySheets } from "@/contacts/add-entry-sheets";
import { useAddEntry } from "@/contacts/use-add-entry";
import { DeleteEntrySheet } from "@/entries/delete-entry-sheet";
import type { SpeedDial } from "@/model/records";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { Header, Page } from "@/ui/page";
import { space } from "@/ui/theme";
import { EntryRow } from "./entry-row";
import type { Searchable } from "@/search/search";
import { SearchField } from "./search-field";
import { useFoundEntries } from "./use-found-entries";

const LOWEST_ROW = 68;

// Keyed by place, so that typing refills the rows on screen and does not rebuild them.
function placeOf(_: Searchable, position: number): string {
  return String(position);
}

export function ListScreen() {
  const { t } = useTranslation();
  const list = useRef<FlatList<Searchable>>(null);
  const [query, setQuery] = useState("");
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [doomed, setDoomed] = useState<SpeedDial | null>(null);
  const { found, isListEmpty } = useFoundEntries(query);
  const lagging = useDeferredValue(found);
  const { height } = useWindowDimensions();
  const rowsInView = Math.ceil(height / LOWEST_ROW);
  const addFlow = useAddEntry();

  function changeQuery(text: string): void {
    setQuery(text);
    setSwipedId(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function endDelete(): void {
    setDoomed(null);
    setSwipedId(null);
  }

  function renderRow({ item, index }: ListRenderItemInfo<Searchable>) {
    // Typing shows the top of the list, so the rows below the screen can follow a moment later.
    const source = index >= rowsInView && query !== "" && lagging.hits[index] ? lagging : found;
    const { entry, notes } = source.hits[index] ?? item;
    return (
      <EntryRow
        entry={entry}
        notes={notes}
        words={source.words}
        isSwiped={entry.id === swipedId}
        onSwipe={setSwipedId}
        onDelete={setDoomed}
      />
    );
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
  const isNoMatch = !isListEmpty || found.words.length > 0;
  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header title={t("tabs.list")} action={addButton} />
        <SearchField query={query} onChange={changeQuery} />
        <FlatList
          ref={list}
          data={found.hits}
          keyExtractor={placeOf}
          initialNumToRender={rowsInView}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          renderItem={renderRow}
          ListEmptyComponent={
            <Message size="body" tone="muted" style={styles.empty}>
              {isNoMatch ? t("list.noMatch", { query: query.trim() }) : t("add.empty")}
            </Message>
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
  empty: { padding: space.xl, textAlign: "center" },
});
