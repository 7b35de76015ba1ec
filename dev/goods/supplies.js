// Drawings of the sample beads, tools and accessories.
import {
  box,
  BRIGHTS,
  dot,
  grid,
  heap,
  PASTELS,
  placed,
  raised,
  spill,
  standingBead,
  times,
} from './drawing.js';

const WHITE = 'fill="#FFF"';
const HEART = ['.XX.XX.', 'XoXXXXX', 'XXXXXXX', '.XXXXX.', '..XXX..', '...X...'];

const heart = (x, y, pitch, hex) =>
  grid(7, 6, (column, row) => {
    const color = { X: hex, o: '#FFFFFF' }[HEART[row][column]];
    return color ? standingBead(x + column * pitch, y + row * pitch, pitch * 0.52, color) : '';
  });

const organiser = () =>
  raised(box(8, 18, 84, 59, 4, WHITE) + box(42, 75, 16, 4.5, 1.5, WHITE)) +
  grid(6, 4, (column, row, i) =>
    heap(10.5 + column * 13.3, 21 + row * 13.4, 12.4, 12.5, 1.25, [BRIGHTS[i]]),
  ) +
  spill(BRIGHTS, 88);

const tubes = () =>
  raised(times(6, (i) => box(11 + i * 13.4, 18, 11, 62, 4, WHITE))) +
  times(6, (i) => {
    const x = 11 + i * 13.4;
    return (
      heap(x + 0.8, 26, 9.4, 53, 1.3, [PASTELS[i]]) +
      box(x + 1.6, 24, 1.3, 52, 0.6, `${WHITE} opacity="0.5"`) +
      box(x - 0.4, 14, 11.8, 8, 1.5, 'fill="#D9B48A"')
    );
  }) +
  spill(PASTELS);

const pouch = (colors, label) => () =>
  raised(box(23, 10, 54, 72, 4, WHITE)) +
  heap(25.5, 30, 49, 49.5, 1.6, colors) +
  box(23, 10, 54, 12, 4, `fill="${label}"`) +
  box(23, 17, 54, 9, 0, `fill="${label}"`) +
  box(44, 13, 12, 2.6, 1.3, WHITE) +
  times(3, (i) => standingBead(45 + i * 5, 21, 1.9, '#FFFFFF')) +
  `<path d="M27 30h9l-7 49h-3z" ${WHITE} opacity="0.22"/>` +
  spill(colors);

const pegboards = () =>
  raised(placed('rotate(9 50 50)', box(15, 15, 70, 70, 3, 'fill="#FFE98A"'))) +
  raised(placed('rotate(-5 50 50)', box(14, 14, 72, 72, 3, WHITE))) +
  placed(
    'rotate(-5 50 50)',
    grid(29, 29, (x, y) => dot(16.4 + x * 2.4, 16.4 + y * 2.4, 0.5, 'fill="#C4CCD6"')) +
      heart(28.4, 30.8, 2.4, '#E5383B') +
      heart(54.8, 38, 2.4, '#4D96FF') +
      heart(38, 59.6, 2.4, '#F9A620'),
  );

const tweezer = (hex) =>
  `<path d="M-2.5-37q2.5-3 5 0L7 8 3 38 2.4 8 0-22-2.4 8-3 38-7 8z" fill="url(#steel)"/>
   <path d="M-2.5-37q2.5-3 5 0L6.8 6H2.2L0-22-2.2 6H-6.8z" fill="${hex}"/>`;

const tweezers = () =>
  raised(
    placed('translate(38 46) rotate(20)', tweezer('#F25CA2')) +
      placed('translate(63 49) rotate(20)', tweezer('#1F8A70')),
  ) + spill(BRIGHTS);

const iron = () =>
  raised(`
    <path d="M80 48q14-6 9-18t11-16" fill="none" stroke="#FFF" stroke-width="2"/>
    <path d="M38 48q4-20 20-20h12q9 0 8 22" fill="none" stroke="#FFF" stroke-width="7"/>
    <path d="M12 68q8-24 38-24h28q5 0 6 24z" fill="#5CC8B0"/>
    ${box(10, 67, 76, 4.5, 2, 'fill="url(#steel)"')}`) +
  dot(58, 56, 6, WHITE) +
  box(57.2, 51.5, 1.6, 5, 0.8, 'fill="#2A2D34"') +
  dot(72, 56, 1.7, 'fill="#F3722C"') +
  spill(BRIGHTS, 84);

const keyring = (hex) =>
  dot(0, 0, 8, 'fill="none" stroke="#A9B1BC" stroke-width="1.8"') +
  dot(0, 0, 8, 'fill="none" stroke="#F1F3F6" stroke-width="0.5"') +
  times(4, (i) =>
    box(-1.3, 7 + i * 4.4, 2.6, 5.6, 1.3, 'fill="none" stroke="#98A1AD" stroke-width="0.8"'),
  ) +
  heart(-10.8, 23, 3.6, hex);

const keyrings = () =>
  raised(
    placed('translate(25 24) rotate(8)', keyring('#E5383B')) +
      placed('translate(50 38)', keyring('#F9A620')) +
      placed('translate(75 24) rotate(-8)', keyring('#4D96FF')),
  );

const paper = () =>
  raised(placed('rotate(-12 50 50)', box(16, 14, 56, 56, 1, WHITE))) +
  raised(heart(45, 52, 6, '#E5383B')) +
  placed(
    'rotate(6 50 50)',
    `<path d="M18 20h56v40L60 74H18z" ${WHITE} opacity="0.72" stroke="#D5D9E0" stroke-width="0.3"/>
     <path d="M74 60 60 74q3-7 1-13 6 2 13-1z" fill="#F1F3F6"/>`,
  );

const frame = () =>
  raised(box(16, 16, 68, 68, 1.5, 'fill="#D2A470"')) +
  `<path d="M16 16 84 84M84 16 16 84" stroke="#B5864F" stroke-width="0.3"/>` +
  box(21.5, 21.5, 57, 57, 0, 'fill="#E6E1D8"') +
  box(23, 23.5, 55.5, 55, 0, 'fill="#FFFDF8"') +
  raised(heart(35, 38, 5, '#F25CA2'));

/** Each drawing with the color of the paper that it lies on. */
export const SUPPLIES = {
  organiser: [organiser, '#E4ECF7'],
  tubes: [tubes, '#FBE9EE'],
  redRefill: [pouch(['#E5383B'], '#2A2D34'), '#FCEBDD'],
  mixedBag: [pouch(BRIGHTS, '#7048C8'), '#ECE6FA'],
  pegboards: [pegboards, '#DDF0F4'],
  tweezers: [tweezers, '#FFF4D6'],
  iron: [iron, '#FBE3DC'],
  keyrings: [keyrings, '#E6F4E4'],
  paper: [paper, '#DCE6F5'],
  frame: [frame, '#E3EFE8'],
};
