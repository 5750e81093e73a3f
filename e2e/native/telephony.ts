import { AppState, PermissionsAndroid, Platform } from "react-native";
import { phone } from "./phone";

export function resetTelephony() {
  Object.assign(phone, {
    canCall: true,
    hasCallPermission: false,
    permissionAnswer: "granted",
    permissionRequests: 0,
    isAskingPermission: false,
    telecomThrows: false,
    // What the phone waits for before it answers for a call; on iOS, the user's answer to the prompt.
    callAnswer: undefined,
    region: "US",
    networkCountry: "",
    placed: [],
    opened: [],
    haptics: [],
  });
  jest.spyOn(PermissionsAndroid, "request").mockImplementation(requestCallPermission);
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async () => phone.hasCallPermission);
}

/** The numbers that reached the phone, directly or through tel:. */
export function dialed() {
  return [...phone.placed, ...phone.opened].map((number) => number.replace("tel:", ""));
}

// modules/direct-call: DirectCallModule.kt.
const androidModule = {
  async placeCall(number) {
    if (!phone.canCall) return "unsupported";
    if (!phone.hasCallPermission) return "denied";
    if (phone.telecomThrows) throw new Error("java.lang.SecurityException");
    phone.placed.push(number);
    await phone.callAnswer;
    return "placed";
  },
  networkCountry: () => phone.networkCountry,
};
export const directCall = Platform.OS === "android" ? androidModule : null;

// react-native: PermissionsModule.kt. Android gives a second request an empty result, which it
// reads as a refusal.
async function requestCallPermission() {
  phone.permissionRequests++;
  if (phone.isAskingPermission) return "never_ask_again";
  phone.isAskingPermission = true;
  const answer = await phone.permissionAnswer;
  Object.assign(phone, { isAskingPermission: false, hasCallPermission: answer === "granted" });
  return answer;
}

// react-native: IntentModule.kt rejects with no app for tel:, and RCTLinkingManager.mm whenever
// the system reports no success, which it may for a cancelled prompt.
export const linking = {
  canOpenURL: async () => phone.canCall,
  openSettings: async () => void phone.opened.push("settings"),
  async openURL(url) {
    if (!phone.canCall) throw new Error(`Unable to open URL: ${url}`);
    phone.opened.push(url);
    if (Platform.OS === "ios" && (await phone.callAnswer) === "cancel") {
      throw new Error(`Unable to open URL: ${url}`);
    }
    return true;
  },
};

// expo-haptics: Haptics.ts. The Android call does nothing on iOS, and an impact on Android needs
// the VIBRATE permission, which the app does not have.
export const haptics = {
  async impactAsync(style) {
    if (Platform.OS === "android") throw new Error("java.lang.SecurityException");
    phone.haptics.push(style);
  },
  async performAndroidHapticsAsync(type) {
    if (Platform.OS === "android") phone.haptics.push(type);
  },
};

export const localization = {
  getLocales: () => [{ languageTag: `en-${phone.region}`, regionCode: phone.region }],
  useLocales: () => localization.getLocales(),
};

/** Tells those who still listen that the app is "active", "inactive" or in the "background". */
export function changeAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  for (const [at, [type, listener]] of calls.entries()) {
    if (type === "change" && results[at].value.remove.mock.calls.length === 0) listener(status);
  }
}
