// Starts the app once for the whole browser suite. Workers find it through APP_URL.
import { startStack } from './stack.js';

export default async function globalSetup() {
  const { appUrl, stop } = await startStack();
  process.env.APP_URL = appUrl;
  return stop;
}
