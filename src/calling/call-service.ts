type CallResult = "placed" | "denied" | "unsupported";

export interface CallService {
  /** Calls at once where the platform allows it, asking for permission if it must. */
  placeCall(number: string): Promise<CallResult>;
  /** Hands the number to the system, which leaves the last step to the user. */
  openDialer(number: string): Promise<Exclude<CallResult, "denied">>;
}
