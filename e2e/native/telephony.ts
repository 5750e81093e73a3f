import { PermissionsAndroid } from "react-native";
import { phone } from "./phone";

export function resetTelephony() {
  Object.assign(phone, {
    canCall: true,
    hasCallPermission: false,
    permissionAnswer: "granted",
    permissionRequests: 0,
    rejectsCalls: false,
    placed: [],
    opened: [],
    haptics: 0,
  });
  jest.spyOn(PermissionsAndroid, "request").mockImplementation(requestCallPermission);
}

export const directCall = {
  async placeCall(number) {
    if (!phone.canCall) return "unsupported";
    if (!phone.hasCallPermission) return "denied";
    if (phone.rejectsCalls) throw new Error("Telecom refused");
    phone.placed.push(number);
    return "placed";
  },
};

async function requestCallPermission() {
  phone.permissionRequests++;
  const answer = await phone.permissionAnswer;
  phone.hasCallPermission = answer === "granted";
  return answer;
}

export const linking = {
  canOpenURL: async () => phone.canCall,
  openSettings: async () => void phone.opened.push("settings"),
  async openURL(url) {
    if (!phone.canCall || phone.rejectsCalls) throw new Error("Could not open URL");
    phone.opened.push(url);
  },
};

export const haptics = {
  impactAsync: async () => void phone.haptics++,
  performAndroidHapticsAsync: async () => void phone.haptics++,
};

export const localization = {
  getLocales: () => [{ languageTag: "en-US", regionCode: "US" }],
  useLocales: () => localization.getLocales(),
};
