// What members send to the operator, and the operator's answers, through the screens.
import { signIn } from '../support/accounts.js';
import { openTab, shownText, tap } from './support/app.js';
import { agree, expect, field, named, publishSample, test } from './support/community.js';

async function openFromMe(page, ...rows) {
  await openTab(page, 'Me');
  for (const row of rows) await named(page, 'button', row).tap();
}

test('a reported work leaves the feed once the operator hides it', async ({
  page,
  operator,
  mei,
}) => {
  await publishSample(mei, 'balloon');
  await mei.api.post('/feedback', { text: 'More greens, please', appVersion: '1.0.0' });
  await signIn(page, operator);
  await openTab(page, 'Community');
  await named(page, 'button', 'Hot-air balloon').tap();
  await tap(page, 'More');
  await tap(page, 'Report');
  await named(page, 'radio', 'Copied from someone else').tap();
  await field(page, 'Details').fill('It is from a book');
  await tap(page, 'Send report');
  await expect(field(page, 'Add a comment')).toBeVisible();
  await tap(page, 'Back');

  await openFromMe(page, 'Admin', 'Reports');
  await expect(shownText(page, 'Olga: It is from a book')).toBeVisible();
  await tap(page, 'Hide');
  await agree(page, 'Hide');
  await expect(shownText(page, 'No open reports')).toBeVisible();
  await tap(page, 'Back');
  await named(page, 'button', 'Feedback').tap();
  await expect(shownText(page, 'More greens, please')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await openTab(page, 'Community');
  await expect(shownText(page, 'Be the first to publish')).toBeVisible();
});

test('an approved applicant gets the badge and pins a portfolio', async ({ page, operator }) => {
  await publishSample(operator, 'penguin');
  await signIn(page, operator);
  await openFromMe(page, 'Apply as artist');
  await field(page, 'Tell us about your bead work').fill('Birds, for ten years');
  await tap(page, 'Send application');
  await expect(shownText(page, 'Application sent')).toBeVisible();
  await tap(page, 'Back');

  await openFromMe(page, 'Admin', 'Artist applications');
  await expect(shownText(page, 'Birds, for ten years')).toBeVisible();
  await tap(page, 'Approve');
  await agree(page, 'Approve');
  await expect(shownText(page, 'No applications waiting')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openFromMe(page, 'My works');
  await expect(shownText(page, 'Artist')).toBeVisible();
  await named(page, 'button', 'Penguin').tap();
  await tap(page, 'More');
  await tap(page, 'Pin to portfolio');
  await expect(shownText(page, 'Pinned to your portfolio')).toBeVisible();
  await tap(page, 'Back');
  await expect(named(page, 'group', 'Portfolio')).toContainText('Penguin in a scarf');
});
