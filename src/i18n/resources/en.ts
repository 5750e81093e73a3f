import { app } from "./en/app";
import { backup } from "./en/backup";
import { contacts } from "./en/contacts";
import { dial } from "./en/dial";
import { entries } from "./en/entries";
import { notes } from "./en/notes";

export const en = { ...app, ...backup, ...contacts, ...dial, ...entries, ...notes };
