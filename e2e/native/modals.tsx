// The native view under React Native's own Modal, after RCTModalHostViewComponentView.mm and
// ReactModalHostView.kt, and UIKit's rule that nothing opens while something else is closing.
import { createElement, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

const PICKER_EXIT_MS = 500;

export const modals = {};

export function resetModals() {
  Object.assign(modals, { sheetExitMs: 300, closing: new Set() });
}

function isBlocked() {
  return modals.closing.size > 0;
}

function animateOut(milliseconds, onGone = () => {}) {
  if (Platform.OS !== "ios") return;
  const timer = setTimeout(() => {
    modals.closing.delete(timer);
    onGone();
  }, milliseconds);
  modals.closing.add(timer);
}

/** A picker that iOS refuses to open never answers. One that opened answers as it starts to close. */
export async function showSystemPicker(choose) {
  if (isBlocked()) return new Promise(() => {});
  try {
    return await choose();
  } finally {
    animateOut(PICKER_EXIT_MS);
  }
}

export function ModalHostView({ visible, onDismiss, children, ...props }) {
  const [isRefused] = useState(isBlocked);
  // A view that is unmounted has no event emitter left, so its dismissal goes unheard.
  const emit = useRef(null);
  useEffect(() => {
    emit.current = onDismiss;
    return () => void (emit.current = null);
  });
  useEffect(() => {
    if (visible && !isRefused) return () => animateOut(modals.sheetExitMs, () => emit.current?.());
  }, [visible, isRefused]);
  return isRefused ? null : createElement("RCTModalHostView", props, children);
}
