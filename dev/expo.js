// Runs Expo's command line on the development entry, with no need of the internet.
import { spawn } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const { resolve } = createRequire(import.meta.url);

const ENGINES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'zxing-wasm/reader/zxing_reader.wasm'];

function copyEngines() {
  const folder = join(import.meta.dirname, 'public');
  mkdirSync(folder, { recursive: true });
  for (const engine of ENGINES) copyFileSync(resolve(engine), join(folder, basename(engine)));
}

export function runExpo(args, { stdio = 'inherit', cwd = import.meta.dirname, env } = {}) {
  copyEngines();
  return spawn(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...process.env,
      ...env,
    },
  });
}
