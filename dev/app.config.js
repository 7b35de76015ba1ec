// The development entry is the same app, so it has the same configuration.
export { default } from '../app.config.js';
