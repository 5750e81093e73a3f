// The browser build, but with the phone's own contact code over a stand-in for expo-contacts.
const { join } = require("node:path");
const config = require("../../../metro.config");

const SWAPS = new Map([
  ["./device-contacts", join(config.projectRoot, "src/contacts/device-contacts.ts")],
  ["expo-contacts/legacy", join(__dirname, "expo-contacts.js")],
]);

const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) =>
  SWAPS.has(name)
    ? { type: "sourceFile", filePath: SWAPS.get(name) }
    : resolveRequest(context, name, platform);

module.exports = config;
