import { promptedCalls } from "./call-service";
import { openTel } from "./open-tel";

export const deviceCalls = promptedCalls((number) => openTel(number).catch(() => "unsupported"));
