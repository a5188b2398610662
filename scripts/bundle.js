// Compiles the release bundle of each platform to Hermes bytecode and checks
// its size.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const {PLATFORMS, buildJavaScriptBundle} = require('./buildJavaScriptBundle');

const MAX_BYTECODE_BYTES = 4_500_000;
const HERMESC_BY_HOST = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};
// The flags of the Gradle and Xcode release builds; -w hides warnings.
const HERMESC_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

const formatBytes = byteCount => `${byteCount.toLocaleString('en-US')} bytes`;

/** Compiles the file at bundlePath and returns the path of the bytecode. */
const compileBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(require.resolve(HERMESC_BY_HOST[process.platform]), [
    ...HERMESC_FLAGS,
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
};

for (const platform of PLATFORMS) {
  const {bundlePath} = buildJavaScriptBundle(platform);
  const bytecodePath = compileBytecode(bundlePath);
  const {size} = fs.statSync(bytecodePath);

  console.log(`${bytecodePath}: ${formatBytes(size)}`);
  if (size > MAX_BYTECODE_BYTES) {
    console.error(
      `${bytecodePath} exceeds the limit of ${formatBytes(MAX_BYTECODE_BYTES)}`,
    );
    process.exitCode = 1;
  }
}
