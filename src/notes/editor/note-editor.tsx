import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { describeFault } from "@/i18n/describe-fault";
import type { Draft } from "@/model/records";
import { checkNote, countCharacters, NOTE_LIMIT, storableText, tidyText } from "@/model/text";
import { drafts, useDraftError } from "@/notes/draft/use-draft";
import { RoomContext } from "@/notes/viewport";
import { CapTextScale } from "@/ui/appearance";
import { Button } from "@/ui/button";
import { FailureMessage } from "@/ui/failure-message";
import { Input } from "@/ui/field";
import { clamp } from "@/ui/fit";
import { Text, useTypography } from "@/ui/text";
import { PINNED_SCALE, radius, space, TARGET } from "@/ui/theme";
import { useAction } from "@/ui/use-action";
import { useStayInView } from "./use-stay-in-view";

const COUNTER_FROM = NOTE_LIMIT - 200;
const MOST_LINES = 8;
const ROOMY_WIDTH = 320;
// The buttons when they go under the field, the status line, and the gaps between them.
const AROUND_FIELD = 108;
const MESSAGE_HEIGHT = 96;

interface NoteEditorProps {
  draft: Draft;
  field: TextInputProps & Record<"label", string>;
  submit: Record<"label" | "aria-label" | "testID", string>;
  status: ReactNode;
  onType: (text: string) => void;
  onSaved: (text: string) => void;
  onCancel?: () => void;
}

interface StatusLineProps extends Pick<NoteEditorProps, "status"> {
  length: number;
}

/** Keeps its height while empty, so that the first letter typed moves nothing. */
function StatusLine({ status, length }: StatusLineProps) {
  const { lineHeight } = useTypography({ size: "caption" });
  return (
    <View style={[styles.status, { minHeight: lineHeight }]}>
      {status}
      {length >= COUNTER_FROM && (
        <Text digits size="caption" tone="muted" style={styles.counter}>
          {`${length} / ${NOTE_LIMIT}`}
        </Text>
      )}
    </View>
  );
}

/** The field and buttons for a new note and for an edit. Together they fit above the keyboard. */
export function NoteEditor({
  draft,
  field,
  submit,
  status,
  onType,
  onSaved,
  onCancel,
}: NoteEditorProps) {
  const { t } = useTranslation();
  const { fontSize, lineHeight } = useTypography({});
  const room = use(RoomContext);
  const { viewProps, keepInView } = useStayInView();
  const draftError = useDraftError(draft);
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const checked = checkNote(draft.text);
  const length = countCharacters(tidyText(draft.text));
  const showsFault = !checked.ok && (length > NOTE_LIMIT || refusedText === draft.text);

  const save = useAction(async () => {
    if (!checked.ok) return setRefusedText(draft.text);
    await drafts.save(draft, checked.value);
    onSaved(checked.value);
  });

  function type(text: string): void {
    save.clearError();
    keepInView();
    onType(storableText(text));
  }

  const error = save.error ?? draftError;
  const spareHeight = room - AROUND_FIELD - (showsFault || error ? MESSAGE_HEIGHT : 0);
  const maxHeight = clamp(spareHeight, lineHeight + space.xl, MOST_LINES * lineHeight);
  // The buttons go under the field when they would leave it narrower than this.
  const leastWidth = onCancel ? ROOMY_WIDTH : Math.min(9 * fontSize, ROOMY_WIDTH);

  return (
    <View {...viewProps} style={styles.editor}>
      <CapTextScale at={PINNED_SCALE}>
        <View style={styles.controls}>
          <View style={[styles.field, { flexBasis: leastWidth }]}>
            <Input
              {...field}
              multiline
              value={draft.text}
              onChangeText={type}
              error={showsFault ? describeFault(t, checked.fault) : null}
              style={[styles.input, { fontSize, lineHeight, maxHeight }]}
            />
          </View>
          <View style={styles.buttons}>
            {onCancel && (
              <Button
                label={t("common.cancel")}
                disabled={save.isPending}
                onPress={onCancel}
                style={styles.button}
              />
            )}
            <Button
              {...submit}
              disabled={draft.text === ""}
              pending={save.isPending}
              onPress={save.run}
              style={styles.button}
            />
          </View>
        </View>
        <StatusLine status={status} length={length} />
        <FailureMessage error={error}>
          {t(save.error ? "common.saveFailed" : "notes.draftFailed")}
        </FailureMessage>
      </CapTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.xs, paddingTop: space.md },
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: space.sm },
  // Beside the buttons the field takes the spare width, and under it they do.
  field: { flexGrow: 1000, flexShrink: 1 },
  input: { minHeight: TARGET, paddingVertical: 11, borderRadius: radius.md },
  buttons: { flexDirection: "row", flexGrow: 1, gap: space.sm },
  button: { flexGrow: 1, minWidth: 64 },
  status: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  counter: { marginStart: "auto" },
});
