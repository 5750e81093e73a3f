import { useRef, useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type TextInput, type TextInputProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AddEntrySheets } from "@/contacts/add-entry-sheets";
import { useAddEntry } from "@/contacts/use-add-entry";
import { describeFault } from "@/i18n/describe-fault";
import { FIELD_NAMES, type FieldName } from "@/model/entry";
import { CapTextScale, themedStyles } from "@/ui/appearance";
import { Button, ButtonRow, shareRow } from "@/ui/button";
import { ConfirmSheet } from "@/ui/confirm-sheet";
import { FailureMessage } from "@/ui/failure-message";
import { Field } from "@/ui/field";
import { Message } from "@/ui/message";
import { Header, Page, pageContent } from "@/ui/page";
import { PINNED_SCALE, space } from "@/ui/theme";
import {
  firstEmptyField,
  withContact,
  withExtensionAsNote,
  withValue,
  type FormSource,
} from "./form";
import { PhoneField } from "./phone-field";
import { useEntryForm } from "./use-entry-form";
import { useReveal } from "./use-reveal";

const INPUTS: Record<FieldName, TextInputProps> = {
  code: { testID: "field-code", inputMode: "numeric" },
  name: { testID: "field-name", autoCapitalize: "words" },
  phone: { testID: "field-phone", inputMode: "tel" },
  jobTitle: { testID: "field-job-title", autoCapitalize: "sentences" },
  company: { testID: "field-company", autoCapitalize: "words" },
};

// Kept clear between the keyboard and a field: the buttons that ride on it and, unless that would
// push the field out of a low window, the field's error with its offer.
const FOOTER_HEIGHT = 72;
const REMARK_HEIGHT = 96;
const LOW_WINDOW = 560;

export function EntryForm(source: FormSource) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { reveal, scrollProps } = useReveal();
  const inputs = useRef(new Map<FieldName, TextInput | null>());

  function focusField(field: FieldName): void {
    inputs.current.get(field)?.focus();
  }

  const { form, setForm, faults, save, cancel, exit } = useEntryForm(source, focusField);
  const [firstField] = useState(() => firstEmptyField(form));
  const picking = useAddEntry((prefill) => setForm((current) => withContact(current, prefill)));

  function renderField(field: FieldName, position: number) {
    const fault = faults[field];
    const next = FIELD_NAMES[position + 1];
    const props: ComponentProps<typeof Field> = {
      ref: (input) => void inputs.current.set(field, input),
      label: t(`fields.${field}`),
      placeholder: field === "jobTitle" || field === "company" ? t("edit.optional") : undefined,
      digits: field === "code" || field === "phone",
      value: form.values[field],
      error: fault && describeFault(t, fault),
      onChangeText: (value) => setForm((current) => withValue(current, field, value)),
      autoFocus: field === firstField,
      autoComplete: "off",
      autoCorrect: false,
      enterKeyHint: next ? "next" : "done",
      submitBehavior: "submit",
      blurOnSubmit: false,
      onSubmitEditing: () => (next ? focusField(next) : save.run()),
      ...INPUTS[field],
    };
    if (field !== "phone") return <Field key={field} {...props} />;
    return (
      <PhoneField
        key={field}
        {...props}
        form={form}
        onRemark={reveal}
        onKeepExtension={() => setForm(withExtensionAsNote)}
      />
    );
  }

  return (
    <Page>
      <Header title={t(form.entryId ? "edit.title" : "edit.newTitle")} onBack={cancel} />
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={FOOTER_HEIGHT + (height < LOW_WINDOW ? 0 : REMARK_HEIGHT)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
      >
        {form.entryId === null && (
          <Button
            testID="pick-contact"
            label={t("add.pick")}
            pending={picking.pick.isPending}
            onPress={picking.pick.run}
          />
        )}
        {form.prefill && !form.prefill.number && (
          <Message tone="warning">{t("edit.noNumber")}</Message>
        )}
        {FIELD_NAMES.map(renderField)}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View style={[styles.footer, { paddingBottom: bottom + space.sm }]}>
          <CapTextScale at={PINNED_SCALE}>
            <FailureMessage error={save.error}>{t("common.saveFailed")}</FailureMessage>
            <ButtonRow>
              <Button label={t("common.cancel")} onPress={cancel} style={shareRow} />
              <Button
                testID="save-entry"
                variant="filled"
                label={t("common.save")}
                pending={save.isPending}
                onPress={save.run}
                style={shareRow}
              />
            </ButtonRow>
          </CapTextScale>
        </View>
      </KeyboardStickyView>
      <AddEntrySheets flow={picking} />
      {exit && (
        <ConfirmSheet
          title={t("edit.discardTitle")}
          body={t("edit.discardBody")}
          confirmLabel={t("edit.discard")}
          closeLabel={t("edit.keepEditing")}
          onConfirm={exit.discard}
          onClose={exit.stay}
        />
      )}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    backgroundColor: colors.page,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
}));
