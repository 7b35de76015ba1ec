// Balances come from a few rows of totals, however long the ledger grows.
import { foldTotals } from '../../services/payments/ledger.js';
import { expectBalancedLedger, makeProduct, placePaidOrder } from '../support/shopping.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('totals that are folded by several servers amid payments lose nothing, and end as one row', async () => {
  const product = await makeProduct(server, { priceFen: 1999, stock: 16 });
  const payAndFold = () =>
    placePaidOrder(server, { product }).then(() => foldTotals(server.context));
  await Promise.all(Array.from({ length: 8 }, payAndFold));
  await server.runJobs();

  expect(await expectBalancedLedger(server)).toMatchObject({ heldFen: 16 * 1999 });
  expect(await server.context.db.many('SELECT * FROM ledger_totals')).toHaveLength(1);
});
