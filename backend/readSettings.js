// Reads settings from the environment, and names every one that is missing or wrong.
export class SettingsError extends Error {}

export function wholeNumber(text) {
  if (!/^\d+$/.test(text)) throw new Error('must be a whole number');
  return Number(text);
}

export const commaList = (text) => text.split(/[\s,]+/).filter(Boolean);

export const oneOf = (choices) => (text) => {
  if (!choices.includes(text)) throw new Error(`must be one of ${choices.join(', ')}`);
  return text;
};

export const address =
  (...schemes) =>
  (text) => {
    if (!URL.canParse(text) || !schemes.includes(new URL(text).protocol.slice(0, -1))) {
      throw new Error(`must be an address that starts with ${schemes.join(':// or ')}://`);
    }
    return text;
  };

/** `definitions` maps each key to `{ env, fallback, read }`; one with no fallback is required. */
export function readSettings(definitions, environment) {
  const settings = {};
  const faults = [];
  for (const [key, definition] of Object.entries(definitions)) {
    const { env, fallback, read = String } = definition;
    const text = environment[env]?.trim();
    try {
      if (!text && !('fallback' in definition)) throw new Error('is not set');
      settings[key] = text ? read(text) : fallback;
    } catch (error) {
      faults.push(`  ${env} ${error.message}`);
    }
  }
  if (faults.length > 0) {
    throw new SettingsError(
      ['Check these settings (see docs/deploying.md):', ...faults].join('\n'),
    );
  }
  return settings;
}
