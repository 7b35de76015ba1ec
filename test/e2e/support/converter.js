// Driving New from photo, and reading its preview.
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { chooseFile, tap } from './app.js';

export const preview = (page) => page.getByLabel('Preview of the pattern');

export const facts = (page) => page.getByText(/^\d+×\d+ · .* boards?$/);

export const widthField = (page) => page.getByRole('textbox', { name: '1. Width in beads' });

export const colorsField = (page) => page.getByRole('textbox', { name: '3. Max colours' });

export async function convertFile(page, file) {
  await tap(page, 'From photo');
  await chooseFile(page, 'Choose from gallery', file);
  await expect(facts(page)).toBeVisible({ timeout: 120_000 });
}

/** The strongest channel, "r", "g" or "b", in each quarter of the preview, in reading order. */
export async function previewQuarters(page) {
  const pixels = await sharp(await preview(page).screenshot())
    .resize(2, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const strongest = (channels) => 'rgb'[channels.indexOf(Math.max(...channels))];
  return [0, 3, 6, 9].map((start) => strongest([...pixels.subarray(start, start + 3)])).join('');
}
