export function backupOf(entries) {
  return {
    format: "speeddial-export",
    version: 1,
    exportedAt: "2027-01-06T09:00:00.000Z",
    entries,
  };
}

export function person(code, name, more = {}) {
  const { notes = [], ...fields } = more;
  return {
    code,
    name,
    phone: `202 555 ${code.padStart(4, "0")}`,
    jobTitle: null,
    company: null,
    ...fields,
    notes: notes.map((text, age) => ({
      text,
      createdAt: new Date(Date.UTC(2027, 0, 5 - age, 9, 30)).toISOString(),
    })),
  };
}

export const ANA = person("22", "Ana Ruiz", {
  phone: "+1 202-555-0143",
  jobTitle: "Gérante",
  company: "Ruiz Bakery",
  notes: ["Gate code blue, 4821", "Ring twice, dog is friendly"],
});

export const NEIGHBOURS = [
  ANA,
  person("221", "Ruiz Bakery", { phone: "202 555 0121", notes: ["Deliveries before 9"] }),
  person("225", "Dr. Okafor", { phone: "202 555 0125", company: "Elm Street Clinic" }),
  person("122", "Marek Nowak", { phone: "202 555 0122", company: "Depot North" }),
  person("21", "Mum", { phone: "202 555 0101" }),
  person("31", "Corner Pharmacy", { phone: "202 555 0131" }),
  person("305", "Tariq Haddad", { phone: "202 555 0135" }),
];

export const LONGEST_NAME =
  "Wilhelmina Montgomery-Featherstonehaugh of the Western Wholesale Warehouse Group";
