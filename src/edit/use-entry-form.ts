import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_NAMES, type FieldName } from "@/model/entry";
import { appStore, useDirectory } from "@/store/app-store";
import { saveEntry } from "@/store/plans";
import { useAction } from "@/ui/use-action";
import { checkForm, hasChanges, openForm, shownFaults, withValue, type FormSource } from "./form";
import { useHistoryGuard } from "./use-history-guard";

export function useEntryForm(source: FormSource, focusField: (field: FieldName) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useDirectory((directory) => directory.index);
  const [form, setForm] = useState(() => openForm(source, index));
  const [savedId, setSavedId] = useState<string | null>(null);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  const isUnsaved = savedId === null && hasChanges(form);
  usePreventRemove(isUnsaved, ({ data }) => setHeldExit(data.action));
  useHistoryGuard(isUnsaved && heldExit === null, navigation.goBack);

  // After a render, so that the guard above is off. Detail takes the form's place in the stack.
  useEffect(() => {
    if (savedId) router.dismissTo({ pathname: "/entry/[id]", params: { id: savedId } });
  }, [savedId]);

  const save = useAction(async () => {
    if (savedId) return;
    const checked = checkForm(form, index);
    if (!checked.ok) {
      setForm({ ...form, wasSubmitted: true });
      const firstWrong = FIELD_NAMES.find((field) => checked.fault[field]);
      if (firstWrong) focusField(firstWrong);
      return;
    }
    const extension = form.prefill?.number?.extension;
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

  return {
    form,
    // Once stored, a new entry would be found in conflict with itself.
    faults: save.isPending || savedId ? {} : shownFaults(form, index),
    save,
    setValue: (field: FieldName, value: string) =>
      setForm((current) => withValue(current, field, value)),
    exit: heldExit && {
      discard: () => navigation.dispatch(heldExit),
      stay: () => setHeldExit(null),
    },
  };
}
