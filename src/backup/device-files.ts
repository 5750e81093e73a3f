import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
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
    // Android and messengers label JSON files in many ways, so no type is filtered out.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return { size: copy.size, read: () => copy.bytes(), discard: () => copy.delete() };
  },
};
