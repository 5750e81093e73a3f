export { CrashScreen as ErrorBoundary } from "@/shell/crash-screen";
export { RootLayout as default } from "@/shell/root-layout";

// A link straight to an entry still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };
