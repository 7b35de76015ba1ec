// A thin rim at the edge of a cut-out must not be taken for a faint line of some darker ink.
import { beadFor, convert } from '../../../test/support/conversions.js';
import { drawArt } from '../../../test/support/drawnArt.js';

const DARK_INKS = ['#272B2B', '#A0041E'];

const leaf = `
  <path d="M5 70L95 42L70 66L95 92z" fill="#FFD983" stroke="#F18F26" stroke-width="0.6"/>
  <rect x="20" y="5" width="60" height="25" fill="#F18F26"/>
  ${DARK_INKS.map((ink, i) => `<circle cx="${35 + 30 * i}" cy="17" r="9" fill="${ink}"/>`).join('')}`;

test.each([29, 40, 58, 80])('an orange rim gets no dark beads at width %i', async (width) => {
  const picture = await drawArt(leaf, { ground: '#FFFFFF', quality: 85 });
  const { cells } = convert(picture, { style: 'cartoon', width, removeBackground: true });
  const lowerHalf = [...cells.subarray(cells.length >> 1)];
  expect(lowerHalf.filter((bead) => DARK_INKS.map(beadFor).includes(bead))).toEqual([]);
});
