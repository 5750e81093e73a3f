import { router } from "expo-router";
import { useState } from "react";
import { waitForModalExit } from "@/ui/modal-exit";
import { useAction } from "@/ui/use-action";
import { pickContact } from "./device-contacts";
import type { ContactNumber, PickedContact, PickResult } from "./picked-contact";
import { editPickedContact, type Prefill } from "./prefill";

type Step = Exclude<PickResult["kind"], "picked" | "cancelled"> | "options" | PickedContact;

export type AddEntryFlow = ReturnType<typeof useAddEntry>;

/**
 * The two ways to a new entry. `step` is the sheet that is open; a contact is a choice of number.
 * A form that is already open passes `onPicked`, and is then never navigated away from.
 */
export function useAddEntry(onPicked?: (prefill: Prefill) => void) {
  const [step, setStep] = useState<Step | null>(null);

  function close(): void {
    setStep(null);
  }

  function addNumber(): void {
    close();
    if (!onPicked) router.navigate("/edit");
  }

  function chooseNumber(contact: PickedContact, number: ContactNumber | undefined): void {
    close();
    (onPicked ?? editPickedContact)({ contact, number });
  }

  const pick = useAction(async () => {
    close();
    if (step) await waitForModalExit();
    const result = await pickContact().catch((): PickResult => ({ kind: "failed" }));
    if (result.kind === "cancelled") return;
    if (result.kind !== "picked") return setStep(result.kind);

    const { contact } = result;
    if (contact.numbers.length < 2) return chooseNumber(contact, contact.numbers[0]);
    await waitForModalExit();
    setStep(contact);
  });

  return { step, pick, addNumber, chooseNumber, close, showOptions: () => setStep("options") };
}
