import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { isEmergencyCode } from "@/calling/emergency";
import { FIELD_NAMES, type FieldName } from "@/model/entry";
import { appStore, useDirectory } from "@/store/app-store";
import { saveEntry } from "@/store/plans";
import { useAction } from "@/ui/use-action";
import { useGoBack } from "@/ui/use-go-back";
import {
  checkForm,
  extensionToSave,
  hasChanges,
  openForm,
  shownFaults,
  type FormSource,
} from "./form";
import { useHistoryGuard } from "./use-history-guard";

export function useEntryForm(source: FormSource, focusField: (field: FieldName) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const index = useDirectory((directory) => directory.index);
  const [form, setForm] = useState(() => openForm(source, index, isEmergencyCode));
  const [savedId, setSavedId] = useState<string | null>(null);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  const save = useAction(async () => {
    if (savedId) return;
    const checked = checkForm(form, index);
    if (!checked.ok) {
      setForm({ ...form, wasSubmitted: true });
      const firstWrong = FIELD_NAMES.find((field) => checked.fault[field]);
      if (firstWrong) focusField(firstWrong);
      return;
    }
    const extension = extensionToSave(form);
    const { putEntries } = await appStore.write(
      saveEntry({
        id: form.entryId,
        fields: checked.value,
        sourceContactId: form.prefill?.contact.id ?? null,
        note: extension ? t("edit.extensionNote", { extension }) : null,
      }),
    );
    setSavedId(putEntries[0].id);
  });

  const isSaving = save.isPending || savedId !== null;
  const isHeld = savedId === null && (save.isPending || hasChanges(form));
  usePreventRemove(isHeld, ({ data }) => {
    if (!isSaving) setHeldExit(data.action);
  });
  useHistoryGuard(isHeld && heldExit === null, navigation.goBack);

  // After a render, so that the guard above is off. Detail takes the form's place in the stack.
  const isNew = form.entryId === null;
  useEffect(() => {
    if (savedId === null) return;
    const params = isNew ? { id: savedId, added: "1" } : { id: savedId };
    router.dismissTo({ pathname: "/entry/[id]", params });
  }, [savedId, isNew]);

  return {
    form,
    setForm,
    // Once stored, a new entry would be found in conflict with itself.
    faults: isSaving ? {} : shownFaults(form, index),
    save,
    cancel: () => (isSaving ? undefined : goBack()),
    exit: heldExit && {
      discard: () => navigation.dispatch(heldExit),
      stay: () => setHeldExit(null),
    },
  };
}
