// Converts pictures with the app's own code, for measuring. Prints one JSON line a file.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createConverter, finish, LIMITS, STYLES } from '../core/convert/index.js';
import { colorAt, getPalette, PALETTES } from '../core/palettes/index.js';
import { foldText } from '../core/text/foldText.js';
import { readPicture } from './pictures/readPicture.js';

const USAGE = `Usage: npm run convert -- [--palette ID] [--width N] [--colors N] [--dither]
         [--style ${STYLES.join('|')}] [--no-auto-colors] [--remove-background] FILE…`;

const OPTIONS = {
  palette: { type: 'string' },
  width: { type: 'string' },
  colors: { type: 'string' },
  style: { type: 'string' },
  dither: { type: 'boolean' },
  'no-auto-colors': { type: 'boolean' },
  'remove-background': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

function readSettings(values) {
  const oneOf = (option, choices) => {
    if (values[option] === undefined) return undefined;
    const choice = foldText(values[option]).replace(/[ _]/g, '-');
    if (choices.includes(choice)) return choice;
    throw new Error(`--${option} must be one of ${choices.join(', ')}, not "${values[option]}".`);
  };
  const within = (option, { min, max }) => {
    if (values[option] === undefined) return undefined;
    const number = Number(foldText(values[option]));
    if (Number.isInteger(number) && number >= min && number <= max) return number;
    throw new Error(
      `--${option} must be a whole number from ${min} to ${max}, not "${values[option]}".`,
    );
  };
  const paletteIds = PALETTES.map(({ id }) => id);
  return {
    paletteId: oneOf('palette', paletteIds),
    style: oneOf('style', STYLES),
    width: within('width', LIMITS.width),
    maxColors: within('colors', LIMITS.maxColors),
    dither: values.dither,
    autoColors: !values['no-auto-colors'],
    removeBackground: values['remove-background'],
  };
}

async function convertFile(file, settings) {
  // npm runs scripts from the project's root, wherever it was called.
  const picture = await readPicture(path.resolve(process.env.INIT_CWD ?? '', file));
  const start = performance.now();
  const { width, height, paletteId, cells } = finish(createConverter(picture).run(settings));
  const ms = Number((performance.now() - start).toFixed(1));
  const palette = getPalette(paletteId);
  const codes = Array.from(cells, (index) => colorAt(palette, index)?.code ?? null);
  return { width, height, codes, ms };
}

async function main() {
  const { values, positionals: files } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const settings = readSettings(values);
  if (files.length === 0) throw new Error('Name at least one picture.');
  for (const file of files) {
    try {
      console.log(JSON.stringify(await convertFile(file, settings)));
    } catch (error) {
      console.error(`Could not convert ${file}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

await main().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
