import type { Prefill } from "@/contacts/prefill";
import { checkCode } from "@/model/code";
import { codeConflict, lowestFreeCode, type CodeIndex } from "@/model/code-index";
import {
  checkEntry,
  FIELD_NAMES,
  type EntryInput,
  type FieldFaults,
  type FieldName,
} from "@/model/entry";
import { refuse, type Checked, type Fault } from "@/model/fault";
import type { EntryFields, SpeedDial } from "@/model/records";

export interface Form {
  entryId: string | null;
  prefill: Prefill | null;
  initial: EntryInput;
  values: EntryInput;
  wasSubmitted: boolean;
}

export interface FormSource {
  entry: SpeedDial | undefined;
  prefill: Prefill | null;
  code: string | undefined;
}

// These are true of any field that is still being typed, so they wait for Save.
const UNFINISHED: Fault["kind"][] = [
  "codeRequired",
  "nameRequired",
  "phoneRequired",
  "phoneTooShort",
];

export function openForm({ entry, prefill, code }: FormSource, index: CodeIndex): Form {
  const known = entry ?? prefill?.contact;
  const initial = {
    code: entry?.code ?? code ?? lowestFreeCode(index),
    name: known?.name ?? "",
    phone: entry?.phone ?? prefill?.number?.phone ?? "",
    jobTitle: known?.jobTitle ?? "",
    company: known?.company ?? "",
  };
  return { entryId: entry?.id ?? null, prefill, initial, values: initial, wasSubmitted: false };
}

export function withValue(form: Form, field: FieldName, value: string): Form {
  return { ...form, values: { ...form.values, [field]: value } };
}

export function hasChanges({ initial, values }: Form): boolean {
  return FIELD_NAMES.some((field) => values[field] !== initial[field]);
}

export function checkForm(
  { values, entryId }: Form,
  index: CodeIndex,
): Checked<EntryFields, FieldFaults> {
  const checked = checkEntry(values);
  const code = checkCode(values.code);
  const conflict = code.ok ? codeConflict(index, code.value, entryId) : null;
  if (!conflict) return checked;
  return refuse({ ...(checked.ok ? {} : checked.fault), code: conflict });
}

export function shownFaults(form: Form, index: CodeIndex): FieldFaults {
  const checked = checkForm(form, index);
  if (checked.ok) return {};
  if (form.wasSubmitted) return checked.fault;
  return Object.fromEntries(
    Object.entries(checked.fault).filter(([, fault]) => !UNFINISHED.includes(fault.kind)),
  );
}
