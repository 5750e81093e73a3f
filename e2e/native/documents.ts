// The file picker, after expo-document-picker's DocumentPickerModule.kt and .swift, and the share
// sheet, after expo-sharing's SharingModule.kt and .swift.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { Platform } from "react-native";
import { pathOf, PROVIDER, putFile } from "./files";
import { showSystemPicker } from "./modals";
import { phone } from "./phone";

export function resetDocuments() {
  Object.assign(phone, {
    /** `{ name, contents, hidesSize? }`, null to cancel, or a promise of either. */
    chosenFile: null,
    isPickingFile: false,
    bytesCopiedOnMainThread: 0,
    canShare: true,
    /** Settles when the share sheet closes. Neither platform says whether anything was sent. */
    shareSheet: null,
    isSharing: false,
    /** Each as `{ name, contents }`. */
    shared: [],
  });
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (phone.isPickingFile) throw new Error("Different document picking in progress");
  phone.isPickingFile = true;
  const file = await showSystemPicker(() => phone.chosenFile).finally(
    () => (phone.isPickingFile = false),
  );
  if (!file) return { canceled: true, assets: null };

  const { name, contents, hidesSize } = file;
  const isAndroid = Platform.OS === "android";
  const size = Buffer.byteLength(contents);
  putFile(`user/${name}`, contents);
  // iOS hands over a copy of its own, which it then clones at no cost.
  let uri = isAndroid ? `${PROVIDER}/${name}` : putFile(`tmp/Inbox/${name}`, contents);
  if (copyToCacheDirectory) {
    uri = putFile(`cache/DocumentPicker/${randomUUID()}`, contents);
    if (isAndroid) phone.bytesCopiedOnMainThread += size;
  }
  return { canceled: false, assets: [{ uri, name, size: isAndroid && hidesSize ? null : size }] };
}

export async function isAvailableAsync() {
  return phone.canShare;
}

export async function shareAsync(uri) {
  if (phone.isSharing && Platform.OS === "android") throw new Error("Another share is in progress");
  phone.shared.push({ name: basename(uri), contents: readFileSync(pathOf(uri), "utf8") });
  phone.isSharing = true;
  await Promise.resolve(phone.shareSheet).finally(() => (phone.isSharing = false));
}
