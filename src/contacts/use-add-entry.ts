import { router } from "expo-router";
import { useState } from "react";
import { useAction } from "@/ui/use-action";
import { pickContact } from "./device-contacts";
import type { ContactNumber, PickedContact, PickResult } from "./picked-contact";
import { editPickedContact, type Prefill } from "./prefill";

type Step = Exclude<PickResult["kind"], "picked" | "cancelled"> | "options" | PickedContact;

interface OpenSheet {
  step: Step;
  /** It is making way for the contact picker. */
  isLeaving?: boolean;
}

export type AddEntryFlow = ReturnType<typeof useAddEntry>;

/**
 * The two ways to a new entry. `step` is the sheet that is open; a contact is a choice of number.
 * A form that is already open passes `onPicked`, and is then never navigated away from.
 */
export function useAddEntry(onPicked?: (prefill: Prefill) => void) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function close(): void {
    setSheet(null);
  }

  function addNumber(): void {
    close();
    if (!onPicked) router.navigate("/edit");
  }

  function chooseNumber(contact: PickedContact, number: ContactNumber | undefined): void {
    close();
    (onPicked ?? editPickedContact)({ contact, number });
  }

  const picker = useAction(async () => {
    close();
    const result = await pickContact().catch((): PickResult => ({ kind: "failed" }));
    if (result.kind === "cancelled") return;
    if (result.kind !== "picked") return setSheet({ step: result.kind });

    const { contact } = result;
    if (contact.numbers.length < 2) return chooseNumber(contact, contact.numbers[0]);
    setSheet({ step: contact });
  });

  function pick(): void {
    if (sheet) setSheet({ ...sheet, isLeaving: true });
    else void picker.run();
  }

  return {
    step: sheet?.step ?? null,
    pick: { run: pick, isPending: picker.isPending },
    onSheetExit: sheet?.isLeaving ? picker.run : undefined,
    showOptions: () => setSheet({ step: "options" }),
    addNumber,
    chooseNumber,
    close,
  };
}
