// Greets an LED screen in its family's protocol, and gives the link that frames are sent over.
import { brightnessMessage, statusOf } from '../../../core/led/bytes.js';
import { familyOf, sizesOf } from '../../../core/led/families.js';
import { Problem } from '../../../core/Problem.js';
import { createQueue } from '../../services/createQueue.js';
import { openChannel } from './openChannel.js';

const BLOCK_ACK_MS = 5000;
// Some models answer no command at all, so these replies are not waited for long, nor required.
const GREETING_MS = 2000;
const COMMAND_MS = 400;

export async function connectScreen(manager, { id, name }, onLost) {
  const family = familyOf(name);
  let channel;
  let model;
  try {
    channel = await openChannel(manager, id, onLost);
    model = (await channel.send(family.greeting(new Date()), GREETING_MS))?.[family.modelByte];
    if (family.startDrawing) await channel.send(family.startDrawing, COMMAND_MS);
  } catch (cause) {
    await channel?.close();
    throw cause.code === 'led.unknownScreen'
      ? cause
      : new Problem('led.connectFailed', {}, { cause });
  }

  async function sendFrame(frame) {
    for (const block of family.blocksOf(family.encode(frame))) {
      const ack = await channel.send(block, BLOCK_ACK_MS);
      if (!ack) throw new Problem('led.noAnswer');
      if (!family.acceptedStatuses.includes(statusOf(ack))) throw new Problem('led.refused');
    }
  }

  async function leave() {
    // A screen that no longer answers must still be let go.
    if (family.stopDrawing) await channel.send(family.stopDrawing, COMMAND_MS).catch(() => {});
    await channel.close();
  }

  // Anything sent in the middle of a block would spoil it and the next, so all calls take turns.
  const inTurn = createQueue();
  return {
    size: family.sizeByModel[model] ?? null,
    sizes: sizesOf(family),
    show: (frame) => inTurn(() => sendFrame(frame)),
    setBrightness: (percent) => inTurn(() => channel.send(brightnessMessage(percent), COMMAND_MS)),
    disconnect: () => inTurn(leave),
  };
}
