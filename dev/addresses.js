// The development server always listens one port above the app, so the app can find it unaided.
export const apiPortBeside = (appPort) => Number(appPort) + 1;

export function apiUrlBeside(appHost) {
  const [hostname, port] = appHost.split(':');
  return `http://${hostname}:${apiPortBeside(port)}`;
}
