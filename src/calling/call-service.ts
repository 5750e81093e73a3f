export type CallResult = "placed" | "denied" | "unsupported";

/** Any of these may answer late, or never. */
export interface CallService {
  /** Calls at once where the platform allows it. It never asks for permission. */
  placeCall(number: string): Promise<CallResult>;
  /** Hands the number to the system, which leaves the last step to the user. */
  openDialer(number: string): Promise<Exclude<CallResult, "denied">>;
  askPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
}

/** For a platform that shows a prompt of its own, and so has no permission to ask for. */
export function promptedCalls(open: CallService["openDialer"]): CallService {
  return {
    placeCall: open,
    openDialer: open,
    askPermission: async () => true,
    hasPermission: async () => true,
  };
}
