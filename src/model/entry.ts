import { checkCode } from "./code";
import { accept, refuse, type Checked, type Fault } from "./fault";
import { checkPhone } from "./phone";
import type { EntryFields } from "./records";
import { checkName, checkOptionalLabel } from "./text";

export const FIELD_NAMES = ["code", "name", "phone", "jobTitle", "company"] as const;

export type FieldName = (typeof FIELD_NAMES)[number];
export type EntryInput = Record<FieldName, string>;
export type FieldFaults = Partial<Record<FieldName, Fault>>;

/** The one gate for an entry's fields, whether typed, picked or imported. */
export function checkEntry(input: EntryInput): Checked<EntryFields, FieldFaults> {
  const checks = {
    code: checkCode(input.code),
    name: checkName(input.name),
    phone: checkPhone(input.phone),
    jobTitle: checkOptionalLabel(input.jobTitle),
    company: checkOptionalLabel(input.company),
  };
  const { code, name, phone, jobTitle, company } = checks;
  if (code.ok && name.ok && phone.ok && jobTitle.ok && company.ok) {
    return accept({
      code: code.value,
      name: name.value,
      phone: phone.value,
      jobTitle: jobTitle.value,
      company: company.value,
    });
  }
  const faults: FieldFaults = {};
  for (const field of FIELD_NAMES) {
    const check = checks[field];
    if (!check.ok) faults[field] = check.fault;
  }
  return refuse(faults);
}
