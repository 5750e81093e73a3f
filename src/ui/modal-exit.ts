import { Platform } from "react-native";

const IOS_DISMISSAL_MS = 600;

/** iOS freezes touches if a sheet or a system picker opens while another is still closing. */
export async function waitForModalExit(): Promise<void> {
  if (Platform.OS === "ios") await new Promise((done) => setTimeout(done, IOS_DISMISSAL_MS));
}
