import { screen } from "expo-router/testing-library";
import { setBackgroundColorAsync } from "expo-system-ui";
import { processColor, StyleSheet, useColorScheme } from "react-native";
import { palettes } from "@/ui/theme";
import { ANA, launchWith, tapId } from "./user";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test("in the dark, nothing behind the screens is painted in a colour from outside the theme", async () => {
  useColorScheme.mockReturnValue("dark");
  await launchWith([ANA]);
  await tapId("tab-list");
  await tapId("entry-22");
  const ours = new Set([...Object.values(palettes.dark), "transparent"].map(processColor));
  const strangers = screen.root
    .findAll((node) => typeof node.type === "string")
    .flatMap(({ props }) => [
      StyleSheet.flatten(props.style)?.backgroundColor,
      props.nativeContainerBackgroundColor,
    ])
    .filter((color) => color && !ours.has(processColor(color)));
  expect(strangers).toEqual([]);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(palettes.dark.page);
});
