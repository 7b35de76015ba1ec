// Limits on sending sign-in codes, shared out so that a stranger cannot use up the owner's.
import { isKnownDevice } from '../services/accounts/signIn.js';
import { byAddress, limit } from './limit.js';

// A code that could not be sent is given back, so that an outage does not cost anyone a day.
const DAILY = {
  minutes: 24 * 60,
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_req, res) => res.statusCode === 502,
};

async function recognizeDevice(req, _res, next) {
  const isKnown = await isKnownDevice(req.app.locals.context, req.input);
  req.knownDevice = isKnown ? req.input.deviceKey : null;
  next();
}

// Anyone can make up a device key, so an unknown device counts as its network address.
const byAsker = (req) => `${req.input.address.value} ${req.knownDevice ?? byAddress(req)}`;

// Each asker's first code of the day comes from a reserve that repeated asking cannot drain.
const byAllowance = ({ input, knownDevice, askedToday }) =>
  `${input.address.value} ${knownDevice ? 'known' : askedToday.used === 1 ? 'first' : 'further'}`;

export const limitCodes = (context) => [
  limit(context, { name: 'codes asked', max: 20, minutes: 60, by: byAddress }),
  recognizeDevice,
  limit(context, { name: 'codes sent', max: 5, minutes: 15, by: byAsker }),
  limit(context, {
    ...DAILY,
    name: 'codes asked a day',
    max: 10,
    by: byAsker,
    requestPropertyName: 'askedToday',
  }),
  limit(context, { ...DAILY, name: 'codes sent a day', max: 15, by: byAllowance }),
];
