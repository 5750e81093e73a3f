import { getDocumentAsync } from "expo-document-picker";
import type { FileExchange } from "./file-exchange";

export const deviceFiles: FileExchange = {
  async deliver({ name, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: "application/json" }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return { kind: "downloaded" };
  },

  async choose() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      discard: () => URL.revokeObjectURL(uri),
    };
  },
};
