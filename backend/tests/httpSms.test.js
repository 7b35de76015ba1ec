// The real SMS gateway, against a local HTTP server.
import { once } from 'node:events';

import express from 'express';

import { createHttpSms } from '../gateways/httpSms.js';

const MESSAGE = {
  to: '+8613800138000',
  text: '验证码: 123456',
  code: '123456',
  language: 'zh-Hans',
};
const received = [];
let listener;

beforeAll(async () => {
  const service = express().post('/send', express.json(), (req, res) => {
    if (req.get('Authorization') !== 'Bearer right') return res.sendStatus(401);
    received.push(req.body);
    res.sendStatus(202);
  });
  listener = service.listen(0, '127.0.0.1');
  await once(listener, 'listening');
});
afterAll(() => listener.close().closeAllConnections());

const gateway = (smsToken) =>
  createHttpSms({ smsUrl: `http://127.0.0.1:${listener.address().port}/send`, smsToken });

test('a message is posted with the token', async () => {
  await gateway('right').send(MESSAGE);
  expect(received).toEqual([MESSAGE]);
});

test('a refusal is a failure', () =>
  expect(gateway('wrong').send(MESSAGE)).rejects.toThrow('answered 401'));
