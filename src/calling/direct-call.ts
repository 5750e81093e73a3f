import { requireOptionalNativeModule } from "expo";
import type { CallService } from "./call-service";

interface DirectCall extends Pick<CallService, "placeCall"> {
  /** In lower case, and empty away from a mobile network. */
  networkCountry(): string;
}

/** modules/direct-call. Null anywhere but in the app's own Android build. */
export const directCall = requireOptionalNativeModule<DirectCall>("DirectCall");
