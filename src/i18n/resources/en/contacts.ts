export const contacts = {
  add: {
    empty: "No speed dials yet",
    button: "Add",
    title: "Add a speed dial",
    pick: "Pick from contacts",
    number: "Add number",
    manually: "Add number manually",
    chooseNumber: "Choose a number",
    denied:
      "Contacts permission is used only to copy the one contact you pick. Your contacts are never changed.",
    unavailable: "Picking a contact needs a phone. Here you can type the number instead.",
    failed: "Couldn't open your contacts. Try again, or type the number instead.",
  },
} as const;
