import { app } from "./es/app";
import { backup } from "./es/backup";
import { contacts } from "./es/contacts";
import { dial } from "./es/dial";
import { entries } from "./es/entries";
import { notes } from "./es/notes";

// Model-written; no native speaker has reviewed it.
export const es = { ...app, ...backup, ...contacts, ...dial, ...entries, ...notes };
