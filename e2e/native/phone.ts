/** The state of the stand-in phone. Tests set its answers, and read what reached it. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    allowsContacts: true,
    contact: null,
    canShare: true,
    shared: [],
    files: new Map(),
    chosenFile: null,
  });
}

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
