import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { describeFault } from "@/i18n/describe-fault";
import { checkNote, countCharacters, NOTE_LIMIT, tidyText } from "@/model/text";
import { appStore } from "@/store/app-store";
import type { Plan } from "@/store/directory-store";
import { Button, ButtonRow, shareRow } from "@/ui/button";
import { Input } from "@/ui/field";
import { Message } from "@/ui/message";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { useAction } from "@/ui/use-action";
import { finishDraft, setDraft, useDraft } from "./drafts";

const COUNTER_FROM = NOTE_LIMIT - 200;

interface NoteEditorProps {
  draftId: string;
  field: Pick<TextInputProps, "testID" | "placeholder" | "autoFocus"> & Record<"label", string>;
  submit: Record<"label" | "testID", string>;
  plan(text: string): Plan;
  onCancel?(): void;
}

/** The field and buttons for a new note and for an edit. */
export function NoteEditor({ draftId, field, submit, plan, onCancel }: NoteEditorProps) {
  const { t } = useTranslation();
  const draft = useDraft(draftId) ?? "";
  const [refusedDraft, setRefusedDraft] = useState<string | null>(null);
  const checked = checkNote(draft);
  const length = countCharacters(tidyText(draft));
  const showsFault = !checked.ok && (length > NOTE_LIMIT || refusedDraft === draft);

  const save = useAction(async () => {
    if (!checked.ok) return setRefusedDraft(draft);
    await appStore.write(plan(checked.value));
    finishDraft(draftId, draft);
  });

  return (
    <View style={styles.editor}>
      <Input
        {...field}
        multiline
        value={draft}
        onChangeText={(text) => setDraft(draftId, text)}
        error={showsFault ? describeFault(t, checked.fault) : null}
      />
      {length >= COUNTER_FROM && (
        <Text digits size="caption" tone="muted" style={styles.counter}>
          {`${length} / ${NOTE_LIMIT}`}
        </Text>
      )}
      {save.hasFailed && <Message>{t("common.saveFailed")}</Message>}
      <ButtonRow>
        {onCancel && <Button label={t("common.cancel")} onPress={onCancel} style={shareRow} />}
        <Button
          {...submit}
          disabled={draft === ""}
          pending={save.isPending}
          onPress={save.run}
          style={shareRow}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.sm },
  counter: { alignSelf: "flex-end" },
});
