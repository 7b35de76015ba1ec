// Every community service is `(ctx, caller, input)`, so a route only names the one that it calls.
import { respond, write } from '../../middleware/index.js';

const asHandler =
  (service) =>
  (ctx, { user, input }) =>
    service(ctx, user, input);

export const reads = (service) => respond(asHandler(service));
export const writes = (service) => write(asHandler(service));

/** For a service whose answer is JSON text already. */
export const readsText = (service) => async (req, res) =>
  res.type('json').send(await asHandler(service)(req.app.locals.context, req));
