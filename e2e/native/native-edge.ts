// Everything that needs a phone is replaced here, and nothing else is.
import { View } from "react-native";
import { resetAddressBook } from "./address-book";
import { resetDocuments } from "./documents";
import { eraseDisk, resetFiles } from "./files";
import { resetModals } from "./modals";
import { resetSqlite } from "./sqlite";
import { resetTelephony } from "./telephony";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-edge-to-edge", () => ({ SystemBars: () => null }));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => require("./telephony").localization);
jest.mock("expo-sqlite", () => require("./sqlite"));
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  function requireOptionalNativeModule(name) {
    if (name !== "DirectCall") return expo.requireOptionalNativeModule(name);
    return globalThis.lacksCallModule ? null : require("./telephony").directCall;
  }
  return { ...expo, requireOptionalNativeModule };
});
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  ...require("./telephony").haptics,
}));
jest.mock("expo-contacts/legacy", () => ({
  Fields: jest.requireActual("expo-contacts/legacy").Fields,
  ...require("./address-book"),
}));
jest.mock("expo-file-system", () => require("./files"));
jest.mock("expo-sharing", () => require("./documents"));
jest.mock("expo-document-picker", () => require("./documents"));
// The preset replaces all of Modal. Its JavaScript decides when a dismissal is heard, so that stays.
jest.unmock("react-native/Libraries/Modal/Modal");
jest.mock("react-native/Libraries/Modal/RCTModalHostViewNativeComponent", () => ({
  __esModule: true,
  default: require("./modals").ModalHostView,
}));

// The router's testing library mocks expo-linking itself, so its mock is added to.
require("expo-router/testing-library");
Object.assign(require("expo-linking"), require("./telephony").linking);

// There is no layout here, so no view ever moves.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0 });

beforeEach(() => {
  resetFiles();
  resetSqlite();
  resetModals();
  resetDocuments();
  resetAddressBook();
  resetTelephony();
});
afterAll(eraseDisk);
