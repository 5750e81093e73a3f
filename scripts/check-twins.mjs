// The compiler checks callers against the plain file alone, so a platform's twin could drift unseen.
// Its moduleSuffixes option would also swap the libraries' types, and some of those are incomplete.
import { relative } from "node:path";
import ts from "typescript";

const PLATFORM = /\.(web|android|ios|native)\.tsx?$/;

const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
const program = ts.createProgram(fileNames, options);
const checker = program.getTypeChecker();

/**
 * The type of each value that a file exports, by name.
 * @param {string | undefined} path
 */
function exportsOf(path) {
  const file = path && program.getSourceFile(path);
  const module = file && checker.getSymbolAtLocation(file);
  const values = module ? checker.getTypeOfSymbol(module).getProperties() : [];
  return new Map(values.map((value) => [value.name, checker.getTypeOfSymbol(value)]));
}

/** @param {string} path */
function differencesOf(path) {
  const stem = path.replace(PLATFORM, "");
  const plain = exportsOf(fileNames.find((name) => name.replace(/\.tsx?$/, "") === stem));
  const twin = exportsOf(path);
  return [...new Set([...plain.keys(), ...twin.keys()])].flatMap((name) => {
    const [expected, actual] = [plain.get(name), twin.get(name)];
    if (!actual) return `lacks the export ${name}`;
    if (!expected) return `exports ${name}, which its plain twin does not`;
    if (checker.isTypeAssignableTo(actual, expected)) return [];
    return `exports ${name} as ${checker.typeToString(actual)}, not ${checker.typeToString(expected)}`;
  });
}

for (const path of fileNames.filter((name) => PLATFORM.test(name))) {
  for (const difference of differencesOf(path)) {
    console.error(`${relative(".", path)} ${difference}`);
    process.exitCode = 1;
  }
}
