// Routes under /dev, with which browser tests make accounts and let time pass.
import { Router } from 'express';

export const controlRoutes = (server) =>
  Router()
    .post('/users', async (req, res) => res.json(await server.makeUser(req.body)))
    .post('/clock', async (req, res) => {
      server.clock.advance(req.body);
      await server.runJobs();
      res.json({ now: server.clock.now() });
    });
