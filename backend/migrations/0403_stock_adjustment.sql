-- The sum of the operator's changes to a product's stock. An edit sets the sum, so a repeat adds nothing.
ALTER TABLE products ADD stock_adjustment bigint NOT NULL DEFAULT 0;
