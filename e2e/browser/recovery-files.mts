// expo-sqlite keeps each database in the browser's private file system, after a header of its own.
const HEADER = 4096;

/** Closes the app, which holds the files, and stays on its origin. */
async function closeApp(app) {
  await app.visit("/metadata.json");
}

/** The bytes of each database in the browser's storage, by its name. */
export async function databasesOf(app) {
  await closeApp(app);
  const files = await app.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    return Array.fromAsync(folder.values(), async (handle) => ({
      file: handle.name,
      bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()),
    }));
  });
  return Object.fromEntries(
    files.flatMap(({ file, bytes }) => {
      const name = /^\/([\w-]+\.db)(?!-)/.exec(Buffer.from(bytes.subarray(0, HEADER)))?.[1];
      return name ? [[name, { file, bytes: Buffer.from(bytes.subarray(HEADER)) }]] : [];
    }),
  );
}

export async function overwriteDatabase(app, name, at, bytes) {
  const { file } = (await databasesOf(app))[name];
  await app.page.evaluate(
    async ([fileName, position, data]) => {
      const root = await navigator.storage.getDirectory();
      const handle = await (await root.getDirectoryHandle("expo-sqlite")).getFileHandle(fileName);
      let stream = null;
      // The closed app's worker lets go of the file a moment later.
      while (!stream)
        stream = await handle.createWritable({ keepExistingData: true }).catch(() => null);
      await stream.write({ type: "write", position, data: new Uint8Array(data) });
      await stream.close();
    },
    [file, HEADER + at, [...bytes]],
  );
  return (await databasesOf(app))[name].bytes;
}

export async function startDamaged(app, at = 0, name = "speeddial.db") {
  const damaged = await overwriteDatabase(app, name, at, Buffer.alloc(8192, 7));
  await app.visit("/");
  await app.text("The file that holds your list is damaged.").waitFor();
  return damaged;
}

export async function restore(app, contents) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.id("restore").click();
  const buffer = Buffer.from(JSON.stringify(contents));
  await (await chooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}
