import { router, useFocusEffect } from "expo-router";

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Stands in for a screen that has nothing to show: a deleted entry, or a link to nowhere. */
export function LeaveScreen() {
  useFocusEffect(leave);
  return null;
}
