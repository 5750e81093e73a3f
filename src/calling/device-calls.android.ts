import { requireOptionalNativeModule } from "expo";
import { openURL } from "expo-linking";
import { PermissionsAndroid } from "react-native";
import type { CallService } from "./call-service";

// Null in a build without modules/direct-call, such as Expo Go.
const directCall = requireOptionalNativeModule<Pick<CallService, "placeCall">>("DirectCall");

export const deviceCalls: CallService = {
  async placeCall(number) {
    if (!directCall) return deviceCalls.openDialer(number);
    const result = await directCall.placeCall(number);
    if (result !== "denied") return result;
    const answer = await PermissionsAndroid.request("android.permission.CALL_PHONE");
    return answer === "granted" ? directCall.placeCall(number) : "denied";
  },

  // Android rejects when no app handles tel:. Asking first would need a package query.
  openDialer: (number) =>
    openURL(`tel:${number}`).then(
      () => "placed",
      () => "unsupported",
    ),
};
