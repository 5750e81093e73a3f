import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { waitForPickerExit } from "@/ui/modal-exit";
import type { FileExchange } from "./file-exchange";

export const deviceFiles: FileExchange = {
  async deliver({ name, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    if (!(await isAvailableAsync())) return { kind: "kept", location: file.uri };
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    return { kind: "offered" };
  },

  async choose() {
    // Android would make the copy on the main thread, of a whole video too.
    const isCopy = Platform.OS !== "android";
    // Android and messengers label JSON files in many ways, so no type is filtered out.
    const picking = getDocumentAsync({ type: "*/*", copyToCacheDirectory: isCopy });
    const chosen = (await picking.finally(waitForPickerExit)).assets?.[0];
    if (!chosen) return null;

    const file = new File(chosen.uri);
    // A provider that streams its files gives no size, so only reading tells it.
    const streamed = chosen.size || isCopy ? null : await file.bytes();
    return {
      size: streamed?.length ?? chosen.size ?? 0,
      read: async () => streamed ?? file.bytes(),
      discard() {
        // What is not a copy is the user's own file.
        if (isCopy) file.delete();
      },
    };
  },
};
