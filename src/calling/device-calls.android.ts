import { PermissionsAndroid } from "react-native";
import type { CallService } from "./call-service";
import { directCall } from "./direct-call";
import { openTel } from "./open-tel";

const CALL_PHONE = "android.permission.CALL_PHONE";

export const deviceCalls: CallService = {
  placeCall: (number) => directCall?.placeCall(number) ?? openTel(number),
  // Asking first whether an app handles tel: would need a package query.
  openDialer: openTel,
  askPermission: async () => (await PermissionsAndroid.request(CALL_PHONE)) === "granted",
  hasPermission: () => PermissionsAndroid.check(CALL_PHONE),
};
