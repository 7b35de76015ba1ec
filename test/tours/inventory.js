// The Inventory tab and Check stock.
import { addSampleInventories } from '../../dev/samples/inventories.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { openTab, tap } from '../e2e/support/app.js';
import { answer, choose, openFromEditor, stockRecords } from '../e2e/support/stock.js';

export default async function tour({ page, t, open, shot }) {
  const tapRow = (name) => page.getByRole('button', { name }).first().tap();

  await open();
  await openTab(page, t('common.tabs.inventory'));
  await shot('empty');
  await tap(page, t('inventory.list.create'));
  await shot('create');
  await answer(page, t('common.cancel'));

  const records = await stockRecords(addSampleInventories);
  const [pattern] = await open({ records, patterns: [samplePattern('luckyCat')] });
  await openTab(page, t('common.tabs.inventory'));
  await shot('list');
  await tapRow(/^Desk drawer/);
  await shot('detail');
  await tap(page, t('inventory.optionsFor', { name: 'Desk drawer' }));
  await shot('menu');
  await tap(page.getByRole('dialog'), t('inventory.log.title'));
  await shot('log');
  await tapRow(t('inventory.log.did.deduct', { title: samplePattern('rainbow').title }));
  await shot('entry');
  await tap(page, t('common.close'));
  await tap(page, t('common.back'));

  await tapRow(/^MARD A4,/);
  await shot('bead');
  await tap(page, t('inventory.adjust.title'));
  await tap(page, t('common.save'));
  await shot('adjust');
  await tap(page, t('common.close'));
  await tap(page, t('common.back'));

  await tap(page, t('inventory.add.title'));
  await tapRow(t('inventory.add.choose'));
  await shot('add-colours');
  await tap(page, t('common.done'));
  await choose(page, t('inventory.add.modes.kit'));
  await shot('add-kit');
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));

  await openTab(page, t('common.tabs.design'));
  await openFromEditor(page, pattern, 'checkStock', t);
  await shot('check');
  await tapRow(/: Desk drawer$/);
  await choose(page, 'Travel box');
  await shot('check-substitutes');
  await tapRow(t('inventory.check.poor'));
  await shot('check-choose');
  await tap(page, t('common.close'));
  await tap(page, t('inventory.check.deduct'));
  await shot('check-confirm');
  await answer(page, t('inventory.check.deduct'));
  await shot('check-deducted');
}
