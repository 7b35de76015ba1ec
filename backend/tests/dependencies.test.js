// A server is installed without the app's packages, so it must list all that it reaches in core/.
import { readFileSync } from 'node:fs';

const IMPORT = /^(?:import|export) (?:[^;']* from )?'([^']+)';/gm;

test('backend/package.json lists every package that the server imports', () => {
  const files = new Set([new URL('../server.js', import.meta.url).href]);
  const packages = new Set();
  for (const file of files) {
    for (const [, name] of readFileSync(new URL(file), 'utf8').matchAll(IMPORT)) {
      if (name.startsWith('.')) files.add(new URL(name, file).href);
      else if (!name.startsWith('node:')) packages.add(name.match(/^(@[^/]+\/)?[^/]+/)[0]);
    }
  }
  const { dependencies } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
  expect(Object.keys(dependencies).sort()).toEqual([...packages].sort());
});
