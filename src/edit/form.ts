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
import { doubtLength, isSameNumber, type LengthDoubt } from "@/model/numbering";
import { checkPhone, splitExtension, type SplitNumber } from "@/model/phone";
import type { EntryFields, SpeedDial } from "@/model/records";

export interface Form {
  entryId: string | null;
  prefill: Prefill | null;
  /** The last number that was parted from an extension. */
  split: SplitNumber | null;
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

export function openForm(
  { entry, prefill, code }: FormSource,
  index: CodeIndex,
  isEmergencyCode: (code: string) => boolean,
): Form {
  const initial = {
    code: entry?.code ?? code ?? lowestFreeCode(index, isEmergencyCode),
    name: entry?.name ?? "",
    phone: entry?.phone ?? "",
    jobTitle: entry?.jobTitle ?? "",
    company: entry?.company ?? "",
  };
  const entryId = entry?.id ?? null;
  const form = { entryId, prefill, split: null, initial, values: initial, wasSubmitted: false };
  return prefill ? withContact(form, prefill) : form;
}

function fieldsOf(prefill: Prefill | null): EntryInput {
  const { name = "", jobTitle = "", company = "" } = prefill?.contact ?? {};
  return { code: "", name, phone: prefill?.number?.phone ?? "", jobTitle, company };
}

/** Where the contact has nothing, what was typed stays, and what an earlier contact put goes. */
export function withContact(form: Form, prefill: Prefill): Form {
  const earlier = fieldsOf(form.prefill);
  const values = fieldsOf(prefill);
  for (const field of FIELD_NAMES) {
    if (form.values[field] !== earlier[field]) values[field] ||= form.values[field];
  }
  return { ...form, prefill, values, split: prefill.number ?? form.split };
}

export function withValue(form: Form, field: FieldName, value: string): Form {
  return { ...form, values: { ...form.values, [field]: value } };
}

export function firstEmptyField({ values }: Form): FieldName | undefined {
  return FIELD_NAMES.find((field) => values[field] === "");
}

/** An extension that stands in the phone's field, and so keeps the number from being saved. */
export function typedExtension({ values }: Form): string | null {
  return splitExtension(values.phone).extension;
}

export function withExtensionAsNote(form: Form): Form {
  const split = splitExtension(form.values.phone);
  return split.extension === null ? form : { ...withValue(form, "phone", split.phone), split };
}

/** An extension belongs to its number, and is not saved with another. */
export function extensionToSave({ split, values }: Form): string | null {
  if (!split?.extension) return null;
  const phone = checkPhone(values.phone);
  return phone.ok && isSameNumber(phone.value, split.phone, null) ? split.extension : null;
}

/** A phone may have two regions, its language's and its network's. Fitting one is enough. */
export function lengthDoubt({ values }: Form, regions: string[]): LengthDoubt | null {
  const phone = checkPhone(values.phone);
  if (!phone.ok) return null;
  const fitsOne = regions.some((region) => doubtLength(phone.value, region) === null);
  return fitsOne ? null : doubtLength(phone.value, regions[0]);
}

/** A picked contact counts, since leaving would lose the pick. */
export function hasChanges(form: Form): boolean {
  const isEdited = FIELD_NAMES.some((field) => form.values[field] !== form.initial[field]);
  return isEdited || extensionToSave(form) !== null;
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
