// Checks a request's fields and leaves the clean values in `req.input`.
import { body, matchedData, query } from 'express-validator';

import { Problem } from '../../core/Problem.js';
import { readText } from '../../core/text/readText.js';
import { MAX_PAGE_SIZE } from '../database/fetchPage.js';

export const validate =
  (...chains) =>
  async (req, _res, next) => {
    for (const chain of chains) {
      const [error] = (await chain.run(req)).array();
      if (error) throw new Problem('account.invalidField', { field: error.path });
    }
    req.input = matchedData(req);
    next();
  };

// express-validator checks each item of an array, so `[1]` would pass for a number.
const single = (chain) => chain.custom((value) => typeof value !== 'object').bail();

/** Cleans a value with a rule from core/, whose Problem then names the field. */
const read = (chain, reader) =>
  chain.customSanitizer((value, { path }) => {
    try {
      return reader(value);
    } catch (error) {
      if (error instanceof Problem) error.details = { ...error.details, field: path };
      throw error;
    }
  });

const readString = (chain, reader) => read(single(chain).isString().bail(), reader);

export const field = {
  read,
  readString,
  text: (chain, rule) => readString(chain, (typed) => readText(typed, rule)),
  id: (chain) => single(chain).isUUID('loose').toLowerCase(),
  integer: (chain, { min = 0, max = Number.MAX_SAFE_INTEGER } = {}) =>
    single(chain).isInt({ min, max }).toInt(),
  boolean: (chain) => single(chain).isBoolean().toBoolean(),
  oneOf: (chain, values) => single(chain).isIn(values),
  list: (chain, { min = 0, max }) => chain.isArray({ min, max }),
  /** The chains for an object in the body that has a reader for each of its strings. */
  group: (name, readers, { optional = false } = {}) =>
    Object.entries(readers).map(([key, reader]) => {
      const chain = body(`${name}.${key}`);
      return readString((optional ? chain.if(body(name).exists()) : chain).default(''), reader);
    }),
};

export const pageFields = [
  field.integer(query('cursor').optional()),
  field.integer(query('limit').optional(), { min: 1, max: MAX_PAGE_SIZE }),
];
