import { useLayoutEffect, useMemo } from "react";
import { createStore } from "zustand/vanilla";
import { dialer } from "@/dial/input/dial-store";
import { appStore } from "@/store/app-store";
import { afterFrame } from "@/ui/after-frame";
import { answerFor, type Answer, type Setting } from "./answer";

interface Drawing {
  answer: Answer;
  since: number;
}

export type Answers = ReturnType<typeof createAnswers>;

const REMEMBERED = 8;

function createAnswers(setting: Setting) {
  function current(): Answer {
    return answerFor(dialer.state.getState(), appStore.state.getState(), setting);
  }
  const first = current();
  // `settled` follows a frame later, for what must not hold up the code, the button and the rows.
  const state = createStore(() => ({ now: first, settled: first }));
  let drawings: Drawing[] = [{ answer: first, since: -Infinity }];
  let cancelSettling: (() => void) | undefined;

  function publish(): void {
    const answer = current();
    state.setState({ now: answer });
    const drawing = { answer, since: performance.now() };
    drawings = [drawing, ...drawings.slice(0, REMEMBERED)];
    // React draws in a microtask of its own, which on a slow phone ends much later.
    queueMicrotask(() => (drawing.since = performance.now()));
    cancelSettling?.();
    cancelSettling = afterFrame(() => state.setState({ settled: answer }));
  }

  function connect(): () => void {
    const stops = [
      dialer.state.subscribe(publish),
      appStore.state.subscribe((now, before) => now.notes !== before.notes && publish()),
    ];
    publish();
    return () => stops.forEach((stop) => stop());
  }

  /** What was on screen at a moment. A slow phone draws again before it gets to a touch. */
  function drawnAt(moment: number): Answer | undefined {
    return drawings.find(({ since }) => since <= moment)?.answer;
  }

  return { state, connect, drawnAt };
}

/** The answer to the typed code, as a store that the parts of the results follow one by one. */
export function useAnswers({ labels, metrics, height }: Setting): Answers {
  const answers = useMemo(
    () => createAnswers({ labels, metrics, height }),
    [labels, metrics, height],
  );
  useLayoutEffect(() => answers.connect(), [answers]);
  return answers;
}
