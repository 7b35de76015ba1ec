// The built-in palettes. A cell holds a color's `index`, which starts at 1 because 0 is an empty peg.
import kitTables from './data/mard-kits.js';
import tables from './data/index.js';

export const DEFAULT_PALETTE_ID = 'mard-221';

export const PALETTES = tables.map(({ rows, ...facts }) => ({
  ...facts,
  colors: rows.map(([code, name, hex, finish], row) => ({
    index: row + 1,
    code,
    name,
    hex,
    finish,
  })),
}));

export const KITS = kitTables.map((kit) => ({ ...kit, codes: kit.codes.split(' ') }));

const palettesById = new Map(PALETTES.map((palette) => [palette.id, palette]));

export const getPalette = (id) => palettesById.get(id);

export const colorAt = (palette, index) => palette.colors[index - 1];

export const solidColors = (palette) => palette.colors.filter((color) => color.finish === 'solid');

export const colorLabel = (color) => (color.name ? `${color.code} ${color.name}` : color.code);
