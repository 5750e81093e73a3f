import { screen } from "expo-router/testing-library";
import { phone } from "./phone";
import { ANA, call, launchWith, typedCode } from "./user";

test("cancelling the prompt is no failure, and asks no second time", async () => {
  await launchWith([ANA]);
  phone.callAnswer = "cancel";
  await call("22");
  expect(screen.queryByText("Try again")).toBeNull();
  expect([typedCode(), phone.opened]).toEqual(["", ["tel:+12025550143"]]);
});
