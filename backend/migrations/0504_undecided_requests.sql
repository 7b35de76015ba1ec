-- Every open app asks how many of its user's requests wait for a choice or a payment.

CREATE INDEX ON requests (client_id, deadline) WHERE status IN ('open', 'awarded') AND NOT hidden;
