// Enough to show the sheets. e2e/native/address-book.ts answers as each platform does.
export async function requestPermissionsAsync() {
  return { granted: window.pickedContact !== "denied" };
}

export async function presentContactPickerAsync() {
  if (window.pickedContact === "failed") throw new Error("No picker");
  return window.pickedContact;
}
