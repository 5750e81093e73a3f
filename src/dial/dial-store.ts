import { create } from "zustand";
import type { CallTarget } from "@/calling/call-flow";
import { calls } from "@/calling/calls";
import { appStore } from "@/store/app-store";
import { findMatches, type MatchResult } from "./matching";
import { afterKey, NO_CODE, type KeyName, type TypedCode } from "./typed-code";

interface DialState extends TypedCode {
  matches: MatchResult[];
}

export const useDial = create<DialState>(() => ({ ...NO_CODE, matches: [] }));

function show(typed: TypedCode): void {
  useDial.setState({ ...typed, matches: findMatches(appStore.state.getState().index, typed.code) });
}

appStore.state.subscribe((now, before) => {
  if (now.index !== before.index) show(useDial.getState());
});

export function pressKey(key: KeyName): void {
  const before = useDial.getState();
  const after = afterKey(before, key);
  if (after.code !== before.code) calls.forget();
  show(after);
}

export function clearCode(): void {
  show(NO_CODE);
}

export async function callFromDial(target: CallTarget): Promise<void> {
  if (await calls.call(target)) clearCode();
}
