// Raises Android's cap on AsyncStorage from 6 MB, which 200 large photo patterns would fill.
import configPlugins from 'expo/config-plugins.js';

const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = '512';

export default function withLargerStorage(config) {
  return configPlugins.withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: MEGABYTES }] };
  });
}
