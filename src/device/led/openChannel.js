// A Bluetooth connection to an LED screen, as messages sent and replies awaited.
import base64 from 'base64-js';
import { answers } from '../../../core/led/bytes.js';
import { Problem } from '../../../core/Problem.js';

const WRITE = '0000fa02-0000-1000-8000-00805f9b34fb';
const NOTIFY = '0000fa03-0000-1000-8000-00805f9b34fb';
const CONNECT_MS = 10_000;
const MIN_MTU = 23;
const WANTED_MTU = 247;
const MTU_OVERHEAD = 3;

// The makers disagree on the service's id, so take whichever one holds the characteristic.
async function findService(device) {
  await device.discoverAllServicesAndCharacteristics();
  for (const service of await device.services()) {
    const characteristics = await service.characteristics();
    if (characteristics.some(({ uuid }) => uuid.toLowerCase() === WRITE)) return service.uuid;
  }
  throw new Problem('led.unknownScreen');
}

/** Gives `{ send, close }`. `onLost` is called if the link ends other than by `close`. */
export async function openChannel(manager, id, onLost) {
  const device = await manager.connectToDevice(id, { timeout: CONNECT_MS });
  // Cancelling fails only if the link is already gone.
  const hangUp = () => device.cancelConnection().catch(() => {});
  const service = await findService(device).catch(async (error) => {
    await hangUp();
    throw error;
  });
  // A screen that refuses a larger MTU still works with the smallest.
  const { mtu } = await device.requestMTU(WANTED_MTU).catch(() => ({ mtu: MIN_MTU }));
  const pieceSize = Math.min(WANTED_MTU, mtu || MIN_MTU) - MTU_OVERHEAD;

  let isOpen = true;
  let awaited = null;
  const subscriptions = [
    device.monitorCharacteristicForService(service, NOTIFY, (error, characteristic) => {
      const reply = characteristic?.value && base64.toByteArray(characteristic.value);
      if (reply && awaited && answers(reply, awaited.sent)) awaited.settle(reply);
    }),
    device.onDisconnected(() => {
      release();
      onLost();
    }),
  ];

  function release() {
    isOpen = false;
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    awaited?.settle(null);
  }

  async function write(piece) {
    try {
      await device.writeCharacteristicWithResponseForService(
        service,
        WRITE,
        base64.fromByteArray(piece),
      );
    } catch (cause) {
      throw new Problem(isOpen ? 'led.noAnswer' : 'led.disconnected', {}, { cause });
    }
  }

  /** Resolves to the screen's reply, or to null if none comes within `waitMs`. One at a time. */
  async function send(bytes, waitMs) {
    let at = 0;
    for (; at + pieceSize < bytes.length; at += pieceSize) {
      await write(bytes.subarray(at, at + pieceSize));
    }
    // Listening starts only now, so that a repeated ack of the last block is not taken for this one's.
    const replying = new Promise((settle) => (awaited = { sent: bytes, settle }));
    await write(bytes.subarray(at));
    const timer = setTimeout(awaited.settle, waitMs, null);
    const reply = await replying;
    clearTimeout(timer);
    if (!isOpen) throw new Problem('led.disconnected');
    return reply;
  }

  function close() {
    release();
    return hangUp();
  }

  return { send, close };
}
