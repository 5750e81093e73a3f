import base from "../../playwright.config.mts";

export default { ...base, testDir: "." };
