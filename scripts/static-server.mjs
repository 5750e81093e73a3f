import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/**
 * Serves a browser build on loopback. Port 0 takes any free one.
 * @param {string} folder
 * @param {number} port
 */
export async function serveBuild(folder, port) {
  const server = createServer(
    sirv(folder, { single: true, dev: true, etag: true, dotfiles: true }),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  const address = /** @type {import("node:net").AddressInfo} */ (server.address());
  return { url: `http://127.0.0.1:${address.port}`, close: () => server.close() };
}
