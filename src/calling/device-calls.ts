import { canOpenURL } from "expo-linking";
import { promptedCalls } from "./call-service";
import { openTel } from "./open-tel";

export const deviceCalls = promptedCalls(async (number) => {
  if (!(await canOpenURL(`tel:${number}`))) return "unsupported";
  // Cancelling iOS's prompt may resolve, reject or never settle, and none of them is a failure.
  return openTel(number).catch(() => "placed");
});
