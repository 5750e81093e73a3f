import { screen } from "expo-router/testing-library";
import { phone } from "./phone";

globalThis.lacksCallModule = true;
const { ANA, call, DENIED, launchWith, typedCode } = require("./user");

test("iOS, and Android without the module, hand the number to the system with no message", async () => {
  await launchWith([ANA]);
  await call("22");
  expect(phone).toMatchObject({ placed: [], opened: ["tel:+12025550143"], permissionRequests: 0 });
  expect(screen.queryByText(DENIED)).toBeNull();
  expect(typedCode()).toBe("");
});
