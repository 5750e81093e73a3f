import { app } from "./fr/app";
import { backup } from "./fr/backup";
import { contacts } from "./fr/contacts";
import { dial } from "./fr/dial";
import { entries } from "./fr/entries";
import { notes } from "./fr/notes";

// Model-written; no native speaker has reviewed it.
export const fr = { ...app, ...backup, ...contacts, ...dial, ...entries, ...notes };
