-- A sign-in code belongs to the device that asked for it, and an account knows its devices.

DELETE FROM sign_in_codes;
ALTER TABLE sign_in_codes
  ADD device_hash text NOT NULL,
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (address, device_hash);

CREATE TABLE known_devices (
  user_id uuid REFERENCES users (id),
  device_hash text,
  PRIMARY KEY (user_id, device_hash)
);
