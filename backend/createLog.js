// The server's log: JSON lines on standard output.
import pino from 'pino';

// Errors from pg and HTTP clients carry rows, headers and keys, so only these fields are kept.
const describe = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describe } }, destination);
