-- The ledger's sums. Each entry adds a row and a job folds the rows together, so that balances are
-- read without going through the ledger, and no payment waits on a row that all of them share.
CREATE TABLE ledger_totals (
  debit ledger_account NOT NULL,
  credit ledger_account NOT NULL,
  amount_fen bigint NOT NULL
);
INSERT INTO ledger_totals SELECT debit, credit, sum(amount_fen) FROM ledger_entries GROUP BY 1, 2;
