// A failure that the user can be told about. The code "stock.tooMany" is shown as the
// translation "stock.errors.tooMany", filled in from `details`.
export class Problem extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
