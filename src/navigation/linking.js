// Deep links. Only a share code opens a screen: a link must not reach any route by its name.
import { getStateFromPath } from '@react-navigation/native';

export const LINKING = {
  prefixes: ['beadlark://'],
  config: { initialRouteName: 'Home', screens: { ImportCode: 'code/:code' } },
  getStateFromPath: (path, config) =>
    /^\/?code\//.test(path) ? getStateFromPath(path, config) : undefined,
  getPathFromState: () => '/',
};
