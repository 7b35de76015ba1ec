// `npm run bundle`: builds the real entry for iOS and Android, and fails if it holds anything from dev/ or test/.
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '../dev/expo.js';

const ROOT = join(import.meta.dirname, '..');
const PLATFORMS = ['ios', 'android'];

async function expo(args, stdio) {
  const [code] = await once(runExpo(args, { cwd: ROOT, stdio }), 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed.`);
}

function ownSources(platform) {
  const folder = join(ROOT, 'dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

// Introspection runs every config plugin without the phones' SDKs.
await expo(['config', '--type', 'introspect'], ['ignore', 'ignore', 'inherit']);
// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await expo([
  'export',
  '--source-maps',
  ...bytecode,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);

for (const platform of PLATFORMS) {
  const sources = ownSources(platform);
  const strays = sources.filter((source) =>
    /^\/(dev|test|backend|scripts)\/|\.test\.js$/.test(source),
  );
  if (!sources.includes('/src/device/index.js'))
    throw new Error(`The ${platform} bundle lacks the real adapters.`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} of our files, none from dev/ or test/`);
}
