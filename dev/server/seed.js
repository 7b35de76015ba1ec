// Fills an empty database with the test logins and each area's sample content.
import { devAreas } from './areas/index.js';

export const PEOPLE = {
  ann: { displayName: 'Ann', bio: 'Coasters, keyrings and far too many jars of beads.' },
  mei: { displayName: '小梅 Mei', bio: 'Tiny animals in 2.6 mm. 杭州', locale: 'zh-Hans' },
  jonas: { displayName: 'Jonas', bio: 'Big wall pieces, one board at a time.', locale: 'de' },
  yuki: { displayName: 'ゆき Yuki', bio: 'Sweets and seasons in pastel beads.', locale: 'ja' },
  sofia: { displayName: 'Sofía', bio: 'Plants that never need watering.', locale: 'es' },
  minjun: { displayName: '민준 Minjun', bio: 'Pixel art, ironed flat.', locale: 'ko' },
  operator: { displayName: 'Beadlark team', isOperator: true },
};

export async function seed({ context, makeUser, standIns }) {
  if (await context.db.one('SELECT 1 FROM users LIMIT 1')) return;
  const people = {};
  for (const [name, traits] of Object.entries(PEOPLE)) {
    people[name] = await makeUser({ ...traits, email: `${name}@example.com` });
  }
  for (const area of Object.values(devAreas)) await area.seed?.(context, people, standIns);
}
