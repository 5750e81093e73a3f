import { useLocalSearchParams } from "expo-router";
import { prefillFor } from "@/contacts/prefill";
import { LeaveScreen } from "@/entries/leave-screen";
import { checkCode } from "@/model/code";
import { useEntry } from "@/store/app-store";
import { EntryForm } from "./entry-form";

export function EditScreen() {
  const { id, code, contact } =
    useLocalSearchParams<Partial<Record<"id" | "code" | "contact", string>>>();
  const entry = useEntry(id ?? null);
  if (id !== undefined && !entry) return <LeaveScreen />;

  // A link can hold anything here, even a list of values.
  const offered = checkCode(String(code));
  return (
    <EntryForm
      key={id}
      entry={entry}
      prefill={prefillFor(contact)}
      code={offered.ok ? offered.value : undefined}
    />
  );
}
