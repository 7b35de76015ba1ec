// What a route file builds its routes from.
export { body, param, query } from 'express-validator';

export { operatorOnly, signedIn } from './access.js';
export { respond, write } from './handlers.js';
export { limit } from './limit.js';
export { field, pageFields, validate } from './validate.js';
