// `npm run convert`, run as a developer runs it.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawSprite, FISH, FISH_INKS } from '../test/support/drawnArt.js';

const script = fileURLToPath(new URL('convert.js', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'beadlark-convert-'));

function run(...options) {
  const env = { ...process.env, INIT_CWD: folder };
  const output = spawnSync(process.execPath, [script, ...options], { env, encoding: 'utf8' });
  return { ...output, lines: output.stdout.split('\n').filter(Boolean).map(JSON.parse) };
}

beforeAll(async () => {
  const { data, ...size } = await drawSprite(FISH, FISH_INKS, {
    scale: 8,
    margin: 16,
    ground: '#FF00FF',
  });
  const fish = () => sharp(data, { raw: { ...size, channels: 4 } });
  await fish().toFile(join(folder, 'fish.png'));
  await fish().withMetadata({ orientation: 6 }).toFile(join(folder, 'turned.jpg'));
  writeFileSync(join(folder, 'notes.png'), 'not a picture');
});

afterAll(() => rmSync(folder, { recursive: true }));

test('prints codes row by row, with null for an empty peg', () => {
  const { lines, status } = run('--remove-background', '--palette', 'Hama_Midi', 'fish.png');
  expect(status).toBe(0);
  const codes = [...FISH.join('')].map((ink) => (ink === '.' ? null : expect.stringMatching(/\d/)));
  expect(lines).toEqual([{ width: 16, height: 12, codes, ms: expect.any(Number) }]);
});

test('turns a photo upright, and goes on past a file that is no picture', () => {
  const options = '--style photo --width 32 --colors 3 --dither --no-auto-colors'.split(' ');
  const { lines, stderr, status } = run(...options, 'notes.png', 'turned.jpg');
  expect(lines).toMatchObject([{ width: 32, height: 40 }]);
  expect(new Set(lines[0].codes).size).toBe(3);
  expect(stderr).toContain('Could not convert notes.png');
  expect(status).toBe(1);
});

test('names a setting that is out of range', () => {
  const { stderr, status } = run('--width', '201', 'fish.png');
  expect(stderr).toContain('--width must be a whole number from 10 to 200');
  expect(status).toBe(2);
});
