import { wcagContrast } from 'culori';
import { THEMES } from './themes.js';

const STATUSES = ['danger', 'success', 'warning', 'info'];

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'accent', 'primary', ...STATUSES].flatMap((ink) => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ...STATUSES.map((status) => [status, `${status}Soft`]),
  ['text', 'chip'],
  ['text', 'stage'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'accent'],
];

describe.each(Object.values(THEMES))('$id', (theme) => {
  test('sets every token', () => {
    expect(Object.keys(theme).sort()).toEqual(Object.keys(THEMES.daylight).sort());
  });

  test('keeps text at a contrast of 4.5 or more', () => {
    expect(
      TEXT_ON_GROUND.filter(([ink, ground]) => wcagContrast(theme[ink], theme[ground]) < 4.5),
    ).toEqual([]);
  });
});
