// One log line a request. It names the route's pattern, since an address may hold a share code.
export function logRequest(req, res, next) {
  const { log } = req.app.locals.context;
  const start = performance.now();
  res.on('finish', () =>
    log.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - start),
      userId: req.user?.id,
    }),
  );
  next();
}
