import { serveBuild } from "./static-server.mjs";

// The browser keeps the database per origin, so moving to a free port would hide the user's list.
const port = Number(process.env.PORT ?? 8080);

try {
  const { url } = await serveBuild("dist", port);
  console.log(`Speed Dial is running at ${url}`);
} catch (error) {
  console.error(`Cannot serve on port ${port}; set PORT to use another. ${error}`);
  process.exit(1);
}
