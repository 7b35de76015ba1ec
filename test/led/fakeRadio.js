// A pretend react-native-ble-plx manager, with pretend panels in range.
import base64 from 'base64-js';

const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const SERVICES = { [uuid('1800')]: [uuid('2a00')], [uuid('00fa')]: [uuid('fa02'), uuid('fa03')] };

function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    tell: (...news) => [...listeners].forEach((listener) => listener(...news)),
  };
}

function connectTo(panel) {
  const [notified, disconnected] = [createListeners(), createListeners()];
  const services = panel.services ?? SERVICES;
  const notify = (reply) => notified.tell(null, { value: base64.fromByteArray(reply) });
  let mtu = 23;
  let lastReply = null;

  function check(service, characteristic, wanted) {
    if (!panel.isConnected) throw new Error('Device is not connected');
    if (characteristic !== uuid(wanted) || !services[service]?.includes(characteristic)) {
      throw new Error('Characteristic not found');
    }
  }

  panel.dropLink = () => {
    panel.setConnected(false);
    notified.tell(new Error('Device was disconnected'), null);
    disconnected.tell(null, device);
  };

  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () =>
      Object.entries(services).map(([service, characteristics]) => ({
        uuid: service,
        characteristics: async () => characteristics.map((each) => ({ uuid: each })),
      })),
    async requestMTU(wanted) {
      if (panel.mtu === null) throw new Error('MTU change failed');
      mtu = Math.min(wanted, panel.mtu);
      return { ...device, mtu };
    },
    monitorCharacteristicForService(service, characteristic, listener) {
      check(service, characteristic, 'fa03');
      return notified.add(listener);
    },
    async writeCharacteristicWithResponseForService(service, characteristic, value) {
      if (panel.dropsAfterWrites-- === 0) panel.dropLink();
      check(service, characteristic, 'fa02');
      const piece = base64.toByteArray(value);
      if (piece.length > mtu - 3) throw new Error('Write is longer than the MTU allows');
      if (panel.repeatsAcks && lastReply) notify(lastReply);
      lastReply = panel.receive(piece);
      if (lastReply && panel.ackDelayMs) setTimeout(notify, panel.ackDelayMs, lastReply);
      else if (lastReply) notify(lastReply);
    },
    onDisconnected: disconnected.add,
    cancelConnection: async () => panel.dropLink(),
  };
  panel.setConnected(true);
  return device;
}

export function createFakeRadio(panels, firstState = 'PoweredOn') {
  const watchers = createListeners();
  let state = firstState;
  const radio = {
    panels,
    isScanning: false,
    scanError: null,
    setState(next) {
      state = next;
      for (const panel of panels) if (panel.isConnected && state !== 'PoweredOn') panel.dropLink();
      watchers.tell(state);
    },
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve().then(() => listener(state));
      return watchers.add(listener);
    },
    async startDeviceScan(_uuids, _options, listener) {
      radio.isScanning = true;
      await Promise.resolve();
      if (radio.scanError) return listener(radio.scanError, null);
      listener(null, { id: 'nameless', name: null, localName: null });
      listener(null, { id: 'earbuds', name: 'Earbuds', localName: null });
      // Android reports each advertisement, so every screen is heard more than once.
      for (const { id, name, isInRange } of [...panels, ...panels]) {
        if (isInRange) listener(null, { id, name: null, localName: name });
      }
    },
    async stopDeviceScan() {
      radio.isScanning = false;
    },
    async connectToDevice(id) {
      const panel = panels.find((each) => each.id === id);
      if (state !== 'PoweredOn' || !panel.isInRange) throw new Error('Operation timed out');
      return connectTo(panel);
    },
  };
  return radio;
}
