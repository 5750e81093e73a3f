// Everything that needs a phone is replaced here, and nothing else is.
import { resetPhone } from "./phone";
import { resetTelephony } from "./telephony";

function mockPhone() {
  return require("./phone").phone;
}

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
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => require("@/storage/node-sqlite.testkit").openNodeSqlite(),
}));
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
  requestPermissionsAsync: async () => ({ granted: mockPhone().allowsContacts }),
  presentContactPickerAsync: async () => mockPhone().contact,
}));
jest.mock("expo-file-system", () => ({
  File: require("./phone").File,
  Paths: { cache: "file:///cache" },
}));
jest.mock("expo-sharing", () => ({
  isAvailableAsync: async () => mockPhone().canShare,
  shareAsync: async (uri) => void mockPhone().shared.push(uri),
}));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({
    assets: mockPhone().chosenFile && [{ uri: mockPhone().chosenFile }],
  }),
}));

// The router's testing library mocks expo-linking itself, so its mock is added to.
require("expo-router/testing-library");
Object.assign(require("expo-linking"), require("./telephony").linking);

beforeEach(() => {
  resetPhone();
  resetTelephony();
});
