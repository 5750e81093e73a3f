import { openURL } from "expo-linking";

/** Rejects when nothing took the number. */
export async function openTel(number: string): Promise<"placed"> {
  await openURL(`tel:${number}`);
  return "placed";
}
