import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { buildBundle, PLATFORMS } from './release/buildBundle';

const MAX_BYTECODE_BYTES = 4_100_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function runHermesc(commandArguments: string[]): void {
  const path = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // The Linux hermesc is x86-64 only, so Arm hosts name an emulator.
  const emulator = process.env.HERMESC_EMULATOR;
  if (emulator) {
    runCommand(emulator, [path, ...commandArguments]);
  } else {
    runCommand(path, commandArguments);
  }
}

for (const platform of PLATFORMS) {
  const { bundlePath } = buildBundle(platform);
  const bytecodePath = `build/${platform}.hbc`;
  runHermesc(['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath]);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} must be under ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
    );
  }
}
