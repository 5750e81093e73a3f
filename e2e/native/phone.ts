/** The state of the stand-in phone. Tests set its answers, and read what reached it. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    canCall: true,
    hasCallPermission: false,
    permissionAnswer: "granted",
    permissionRequests: 0,
    rejectsCalls: false,
    placed: [],
    opened: [],
    haptics: 0,
    allowsContacts: true,
    contact: null,
    canShare: true,
    shared: [],
    files: new Map(),
    chosenFile: null,
  });
}

export const directCall = {
  async placeCall(number) {
    if (!phone.canCall) return "unsupported";
    if (!phone.hasCallPermission) return "denied";
    if (phone.rejectsCalls) throw new Error("Telecom refused");
    phone.placed.push(number);
    return "placed";
  },
};

export async function requestCallPermission() {
  phone.permissionRequests++;
  const answer = await phone.permissionAnswer;
  phone.hasCallPermission = answer === "granted";
  return answer;
}

export const linking = {
  canOpenURL: async () => phone.canCall,
  openSettings: async () => void phone.opened.push("settings"),
  async openURL(url) {
    if (!phone.canCall || phone.rejectsCalls) throw new Error("Could not open URL");
    phone.opened.push(url);
  },
};

export class File {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  create = () => phone.files.set(this.uri, new Uint8Array());
  write = (bytes) => phone.files.set(this.uri, bytes);
  bytes = async () => phone.files.get(this.uri);
  delete = () => phone.files.delete(this.uri);
}
