import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, View, type ListRenderItemInfo, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LeaveScreen } from "@/entries/leave-screen";
import type { Note } from "@/model/records";
import { NoteComposer } from "@/notes/note-composer";
import { NoteRow } from "@/notes/note-row";
import { useEntry, useNotes } from "@/store/app-store";
import { Header, Page, pageContent } from "@/ui/page";
import { SectionTitle } from "@/ui/text";
import { space, TARGET } from "@/ui/theme";
import { useGoBack } from "@/ui/use-go-back";
import { EntrySummary } from "./entry-summary";

// The offset keeps the button under a note's field above the keyboard too.
function renderScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={2 * TARGET} {...props} />;
}

function renderNote({ item }: ListRenderItemInfo<Note>) {
  return <NoteRow note={item} />;
}

export function DetailScreen() {
  const { t } = useTranslation();
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const entry = useEntry(id);
  const notes = useNotes(id);
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  if (!entry) return <LeaveScreen />;

  const top = (
    <View style={[pageContent, { gap: space.sm }]}>
      <EntrySummary entry={entry} />
      <SectionTitle>{t("notes.title")}</SectionTitle>
      <NoteComposer entryId={id} autoFocus={focus === "note"} />
    </View>
  );
  return (
    <Page>
      <Header title={t("detail.title")} onBack={goBack} />
      <FlatList
        data={notes}
        renderItem={renderNote}
        renderScrollComponent={renderScroller}
        ListHeaderComponent={top}
        initialNumToRender={5}
        windowSize={5}
        // Android would detach a focused field that scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
      />
    </Page>
  );
}
