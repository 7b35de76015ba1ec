// Deep links. Only a share code opens a screen: a link must not reach any route by its name.
import { getStateFromPath } from '@react-navigation/native';

export const LINKING = {
  prefixes: ['beadlark://'],
  config: { initialRouteName: 'Home', screens: { ImportCode: 'code/:code' } },
  getStateFromPath(path, config) {
    const [codePath] = /^\/?code\/[\w-]+/.exec(path) ?? [];
    return codePath && getStateFromPath(codePath, config);
  },
  getPathFromState: () => '/',
};
