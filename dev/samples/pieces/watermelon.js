// Watermelon slice, 29×16.
export const watermelon = {
  title: 'Watermelon slice',
  backdrop: '#FFF8D9',
  beads: { r: 'F12', p: 'F14', c: 'B30', g: 'B8', d: 'B9', e: 'H16', w: 'H2' },
  rows: [
    'dgcrrrrrrrrrrrrrrrrrrrrrrrcgd',
    'dgcrrerrrrrrrrrrrrrrrrrerrcgd',
    'dgcrrerrrrrrrrrrrrrrrrrerrcgd',
    'dgcrrrrrrwerrrrrrrwerrrrrrcgd',
    'dgccrrrrreerrrrrrreerrrrrccgd',
    'ddgcrrrpprrrerrrerrrpprrrcgdd',
    '.dgcrrrrrrrrreeerrrrrrrrrcgd.',
    '.dggcrerrrrrrrrrrrrrrrercggd.',
    '..dgccrerrerrrrrrrerrerccgd..',
    '..ddgccrrrerrrerrrerrrccgdd..',
    '...dggccrrrrrrerrrrrrccggd...',
    '....dggccrrrrrrrrrrrccggd....',
    '.....ddggcccrrrrrcccggdd.....',
    '......ddgggcccccccgggdd......',
    '........dddgggggggddd........',
    '..........ddddddddd..........',
  ],
};
