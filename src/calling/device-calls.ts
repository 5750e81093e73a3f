import { canOpenURL, openURL } from "expo-linking";
import type { CallService } from "./call-service";

/** iOS and browsers show their own prompt. Cancelling it on iOS can reject. */
async function openTel(number: string): Promise<"placed" | "unsupported"> {
  const url = `tel:${number}`;
  if (!(await canOpenURL(url))) return "unsupported";
  await openURL(url);
  return "placed";
}

export const deviceCalls: CallService = { placeCall: openTel, openDialer: openTel };
