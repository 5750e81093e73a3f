import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CallEntryButton } from "@/calling/call-entry-button";
import { LeaveScreen } from "@/entries/leave-screen";
import { NoteComposer } from "@/notes/editor/note-composer";
import { NoteList } from "@/notes/list/note-list";
import { useEntry } from "@/store/app-store";
import { Button } from "@/ui/button";
import { Page } from "@/ui/page";
import { COLUMN_WIDTH, space } from "@/ui/theme";
import { DetailHeader } from "./detail-header";
import { EntrySummary } from "./entry-summary";

type DetailParams = Record<"id", string> & Partial<Record<"focus" | "query" | "added", string>>;

export function DetailScreen() {
  const { t } = useTranslation();
  const { id, focus, query = "", added } = useLocalSearchParams<DetailParams>();
  const entry = useEntry(id);
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const width = Math.min(pageWidth, COLUMN_WIDTH) - 2 * space.lg;
  if (!entry) return <LeaveScreen />;

  const top = (
    <View style={styles.top}>
      <View style={styles.entry}>
        <EntrySummary entry={entry} width={width} />
        <CallEntryButton entry={entry} />
        {added === "1" && (
          <Button
            testID="add-another"
            icon="add"
            label={t("detail.addAnother")}
            // In this screen's place, so that twenty new entries leave one step back, not twenty.
            onPress={() => router.replace("/edit")}
          />
        )}
      </View>
      <NoteComposer entryId={id} autoFocus={focus === "note"} />
    </View>
  );
  return (
    <Page>
      <DetailHeader entry={entry} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={[styles.body, { marginBottom: insets.bottom }]}
      >
        <NoteList key={id} entry={entry} query={query} width={width} header={top} />
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  top: { paddingHorizontal: space.lg },
  entry: { gap: space.md },
});
