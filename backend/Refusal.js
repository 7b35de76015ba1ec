// A Problem with the HTTP status that it is answered with.
import { Problem } from '../core/Problem.js';

export class Refusal extends Problem {
  constructor(status, code, details = {}, options = undefined) {
    super(code, details, options);
    this.status = status;
  }
}

export const signedOut = () => new Refusal(401, 'account.signedOut');
export const forbidden = () => new Refusal(403, 'account.forbidden');
export const notFound = () => new Refusal(404, 'account.notFound');
