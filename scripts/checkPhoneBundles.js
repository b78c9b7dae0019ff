// Everything about the phone builds that can be checked without Apple's or Google's SDK.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const MAX_BYTECODE_MB = 8;
const SERVER_URL = "https://partners.operator.example";
const PLATFORMS = ["android", "ios"];
const FIREBASE = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];
const FIREBASE_FILES = ["android/app/google-services.json", "ios/GoogleService-Info.plist"];
const HERMESC = { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" }[process.platform];

const root = path.resolve(import.meta.dirname, "..");
const modules = path.join(root, "node_modules");
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "tour-partner-phone-"));
const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts), "utf8"));
const megabytes = (file) => fs.statSync(file).size / 1e6;
const run = promisify(execFile);

const reactNative = (args, { cwd = root, serverUrl = SERVER_URL } = {}) =>
  run(process.execPath, [path.join(modules, "react-native/cli.js"), ...args], {
    cwd,
    env: { ...process.env, TOUR_PARTNER_SERVER_URL: serverUrl },
    maxBuffer: Infinity,
  });

// Found by their podspecs, so that the check does not rest on the linker that it checks.
const nativePackages = Object.keys(readJson(root, "package.json").devDependencies).filter((name) =>
  fs.readdirSync(path.join(modules, name)).some((file) => file.endsWith(".podspec")),
);
const libraries = nativePackages.filter((name) => name !== "react-native").sort();

/** A copy of the native projects, so that an operator's own Firebase files are never touched. */
function copyProject(name, firebaseFiles) {
  const folder = path.join(scratch, name);
  const leftOut = /^(build|Pods|\.gradle|\.cxx|google-services\.json|GoogleService-Info\.plist)$/;
  for (const entry of ["package.json", "react-native.config.js", ...PLATFORMS]) {
    fs.cpSync(path.join(root, entry), path.join(folder, entry), {
      recursive: true,
      filter: (source) => !leftOut.test(path.basename(source)),
    });
  }
  fs.symlinkSync(modules, path.join(folder, "node_modules"), "junction");
  for (const file of firebaseFiles) fs.writeFileSync(path.join(folder, file), "");
  return folder;
}

async function checkLinking(name, firebaseFiles) {
  const cwd = copyProject(name, firebaseFiles);
  const { dependencies, project } = JSON.parse((await reactNative(["config"], { cwd })).stdout);
  for (const platform of PLATFORMS) {
    const hasFirebase = firebaseFiles.some((file) => file.startsWith(platform));
    const linked = Object.keys(dependencies).filter((key) => dependencies[key].platforms[platform]);
    assert.ok(project[platform], `The ${platform} project was not found`);
    assert.deepEqual(
      linked.sort(),
      libraries.filter((library) => hasFirebase || !FIREBASE.includes(library)),
    );
    console.log(`${platform}, ${name}: ${linked.length} native libraries link`);
  }
  return cwd;
}

async function checkCodegen(cwd) {
  const output = path.join(scratch, "codegen");
  await reactNative(["codegen", "--platform", "all", "--outputPath", output], { cwd });
  const files = fs.readdirSync(output, { recursive: true }).map((file) => path.basename(file));
  const specs = libraries
    .map((library) => readJson(modules, library, "package.json").codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
  const missing = specs.filter((spec) => !files.some((file) => file.startsWith(spec)));
  assert.deepEqual(missing, [], `Codegen wrote nothing for ${missing}`);
  console.log(`codegen: ${specs.length} libraries' specs generate`);
}

async function bundle(platform, serverUrl) {
  const file = path.join(scratch, `${platform}.js`);
  const release = ["--entry-file", "index.js", "--dev", "false", "--minify", "false"];
  const target = ["--platform", platform, "--bundle-output", file];
  await reactNative(["bundle", ...release, ...target, "--max-workers", "2"], { serverUrl });
  return file;
}

async function checkBundle(platform) {
  console.log(`${platform}: bundling, which takes a minute or two the first time`);
  const source = await bundle(platform, SERVER_URL);
  assert.ok(fs.readFileSync(source).includes(SERVER_URL), "The server's address was left out");

  const bytecode = `${source}.hbc`;
  const compiler = path.join(modules, "hermes-compiler/hermesc", HERMESC, "hermesc");
  await run(compiler, ["-O", "-w", "-emit-binary", "-out", bytecode, source]);
  const size = megabytes(bytecode);
  console.log(
    `${platform}: ${megabytes(source).toFixed(2)} MB of JavaScript, ${size.toFixed(2)} MB of bytecode`,
  );
  assert.ok(size < MAX_BYTECODE_MB, `The bytecode must stay under ${MAX_BYTECODE_MB} MB`);
}

try {
  await checkLinking("without Firebase", []);
  await checkCodegen(await checkLinking("with Firebase", FIREBASE_FILES));
  await assert.rejects(bundle("android", ""), /needs TOUR_PARTNER_SERVER_URL/);
  console.log("a release without a server address is refused");
  for (const platform of PLATFORMS) await checkBundle(platform);
} finally {
  fs.rmSync(scratch, { recursive: true });
}
