// The sample shop's goods, in the order in which the shop shows them.
import { samplePicture } from '../samples/pictures.js';
import { photograph, SIDE } from './drawing.js';
import { SUPPLIES } from './supplies.js';

const piece = (name) => () => [
  samplePicture(name, { width: SIDE, aspect: 1 }),
  samplePicture(name, { width: SIDE, aspect: 1, backdrop: '#39404D' }),
];

const supply = (name) => () => {
  const [draw, backdrop] = SUPPLIES[name];
  return [photograph(draw(), backdrop), photograph(draw(), backdrop, '25 25 50 50')];
};

const good = (category, title, priceFen, stock, drawPictures, description) => ({
  category,
  title,
  priceFen,
  stock,
  description,
  drawPictures,
});

export const GOODS = [
  good(
    'beads',
    '24-colour starter box, 2.6 mm',
    3990,
    120,
    supply('organiser'),
    'About 550 beads in each of 24 colours, in a box with a lid that clicks shut. Enough for a dozen small pieces.',
  ),
  good(
    'finished',
    'Lucky cat desk charm',
    4800,
    4,
    piece('luckyCat'),
    'Ironed flat on both sides, with a clear stand. About 8 cm tall.',
  ),
  good(
    'tools',
    'Linking pegboards, 29×29, set of 4',
    1850,
    80,
    supply('pegboards'),
    'Heat-resistant boards that link on every side for larger patterns.',
  ),
  good(
    'accessories',
    'Keyrings with chains, 20 pack',
    890,
    200,
    supply('keyrings'),
    'Steel rings with a short chain and a jump ring that fits through an ironed bead. Hearts not included.',
  ),
  good(
    'finished',
    'Shiba fridge magnet',
    2600,
    15,
    piece('shiba'),
    'A smiling shiba with a strong magnet on its back. About 7 cm wide.',
  ),
  good(
    'beads',
    'Pastel tubes, 6 colours',
    1680,
    60,
    supply('tubes'),
    'Rose, peach, lemon, mint, sky and lilac: 1,000 beads of 2.6 mm in each tube.',
  ),
  good(
    'tools',
    'Mini craft iron',
    5900,
    25,
    supply('iron'),
    'Three heat settings and a flat plate with no steam holes, so beads melt evenly. 220 V.',
  ),
  good(
    'accessories',
    'Beech box frame, 15 cm',
    2400,
    0,
    supply('frame'),
    'Deep enough for an ironed piece. Stands on a desk or hangs on a wall.',
  ),
  good(
    'finished',
    'Sunset wall picture',
    12800,
    2,
    piece('sunset'),
    'More than a thousand beads, ironed on the back so that the front keeps its texture.',
  ),
  good(
    'tools',
    'Fine-tip tweezers, pair',
    990,
    150,
    supply('tweezers'),
    'Stainless steel with a soft grip. The tips fit inside a 2.6 mm bead.',
  ),
  good(
    'beads',
    'Cherry red refill, 5,000 beads',
    650,
    300,
    supply('redRefill'),
    'About 50 g of 2.6 mm beads in a pouch that seals again.',
  ),
  good(
    'accessories',
    'Ironing paper, 30 sheets',
    590,
    180,
    supply('paper'),
    'See-through sheets of 19×19 cm. Each can be used many times.',
  ),
  good(
    'beads',
    'Confetti mix, 10,000 beads',
    1200,
    90,
    supply('mixedBag'),
    'Twenty-four colours in one bag, for free play and for practising with the iron.',
  ),
  good(
    'finished',
    'Bubble tea bag charm',
    1900,
    22,
    piece('bubbleTea'),
    'Milk tea with extra pearls, on a steel keyring. About 8 cm tall.',
  ),
];
