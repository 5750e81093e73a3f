import { app } from "./pt-BR/app";
import { backup } from "./pt-BR/backup";
import { contacts } from "./pt-BR/contacts";
import { dial } from "./pt-BR/dial";
import { entries } from "./pt-BR/entries";
import { notes } from "./pt-BR/notes";

// Model-written; no native speaker has reviewed it.
export const ptBR = { ...app, ...backup, ...contacts, ...dial, ...entries, ...notes };
