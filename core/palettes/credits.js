// Where the palettes come from, and the notices that must ship with them.
export const PALETTE_SOURCES = [
  {
    covers: 'Perler, Hama, Artkal, Nabbi, Yant',
    source: 'maxcleme/beadcolors',
    notice: 'MIT License. Copyright (c) 2020 maxcleme',
  },
  {
    covers: 'MARD, COCO, Manman, Panpan, Mixiaowo',
    source: 'HansBug/pindou-color-data',
    notice: 'MIT License. Copyright (c) 2026 HansBug',
  },
  { covers: 'Kaka, Shishi, Tongqu', source: 'HakuaRi/BeadsPreview' },
  { covers: 'IKEA Pyssla', source: 'poofcakes/pixels, pixel-beads.com' },
];

export const KIT_SOURCE = {
  source: 'craft-color-codes, MakeBead (https://makebead.com)',
  notice: 'CC BY 4.0',
};

export const CONTRIBUTORS =
  'Perlervault, Jeppewl, LThanda, Exodeca1, BIORIO, rYonder, Tryk47, LizzyJanee, SteelSkyStudios, galaxy, felix-oq, jweeks2023, surf00049, KintaroOe, toptierbeads.com, abearxiong, Zippland';

const SOFTWARE_TERMS = `Permission is hereby granted, free of charge, to any person obtaining a copy
of this software and associated documentation files (the "Software"), to deal
in the Software without restriction, including without limitation the rights
to use, copy, modify, merge, publish, distribute, sublicense, and/or sell
copies of the Software, and to permit persons to whom the Software is
furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all
copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR
IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY,
FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE
AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER
LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM,
OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE
SOFTWARE.`.replace(/(\S)\n(?=\S)/g, '$1 ');

// pindou-color-data words the same terms for data.
const DATA_TERMS = SOFTWARE_TERMS.replaceAll('software', 'data')
  .replaceAll('Software', 'Data')
  .replaceAll('SOFTWARE', 'DATA');

export const LICENCES = [SOFTWARE_TERMS, DATA_TERMS].map(
  (terms, position) => `${PALETTE_SOURCES[position].notice}\n\n${terms}`,
);
