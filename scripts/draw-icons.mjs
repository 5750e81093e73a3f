// Draws the app's mark, a numpad whose last key is the call bar, into assets/.
import { chromium } from "@playwright/test";
import { launchOptions } from "./chromium.mjs";

const IMAGES = [
  { name: "icon", ground: "#20744a", ink: "#ffffff", scale: 1 },
  { name: "icon-dark", ground: "#1e1e23", ink: "#5fcf8f", scale: 1 },
  // Android masks these to a circle of about two thirds of their width.
  { name: "icon-foreground", ground: "none", ink: "#ffffff", scale: 0.7 },
  { name: "splash", ground: "none", ink: "#20744a", scale: 0.9 },
  { name: "splash-dark", ground: "none", ink: "#5fcf8f", scale: 0.9 },
];

/** @param {(typeof IMAGES)[number]} image */
function draw({ ground, ink, scale }) {
  const keys = [-240, -80, 80].flatMap((y) =>
    [-180, 0, 180].map((x) => {
      const isPressed = x === 0 && y === -240;
      return `<circle cx="${x}" cy="${y}" r="58" opacity="${isPressed ? 1 : 0.6}"/>`;
    }),
  );
  return `<body style="margin:0"><svg viewBox="-512 -512 1024 1024" style="display:block">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <g fill="${ink}" transform="scale(${scale})">
      ${keys.join("")}<rect x="-238" y="186" width="476" height="116" rx="58"/>
    </g></svg>`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const image of IMAGES) {
  await page.setContent(draw(image));
  await page.screenshot({
    path: `assets/${image.name}.png`,
    omitBackground: image.ground === "none",
  });
}
await browser.close();
