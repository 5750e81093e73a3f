import { loadDirectory } from "./startup";

void loadDirectory();
