// The connected LED screen. It outlives the preview screen, so that it follows drawing in the editor.
import { create } from 'zustand';
import { drawFrame } from '../../../core/led/frame.js';
import { createFrameSender } from '../../services/createFrameSender.js';
import { createQueue } from '../../services/createQueue.js';
import { device } from '../../services/device.js';
import { getOpenPattern, subscribeToEdits } from '../editorStore.js';
import { openPattern, usePatterns } from '../patternStore.js';
import { useLedSettings } from './ledSettings.js';

// `status` is "idle", "connecting", "connected" or "lost". `sizeChoices` is set only for a screen
// that did not say its size, and `delivery` is the frame sender's last word.
const IDLE = {
  status: 'idle',
  screen: null,
  size: null,
  sizeChoices: null,
  delivery: null,
  error: null,
};

export const useLed = create(() => ({ ...IDLE, patternId: null, corner: {} }));

// A connection is made only once the last has been closed.
const inTurn = createQueue();
let connection = null;
let stopFollowingEdits = null;

/** Sends whatever has changed, or tries again after a failure. */
export const refreshLed = () => connection?.sender?.refresh();

function readWanted() {
  const { patternId, size, corner } = useLed.getState();
  const { brightness, mode } = useLedSettings.getState();
  const pattern = size && (getOpenPattern(patternId) ?? openPattern(patternId));
  return { brightness, frame: pattern && drawFrame(pattern, size, { mode, corner }) };
}

/** Makes this the pattern that a connected screen shows. */
export function followOnLed(patternId) {
  if (patternId === useLed.getState().patternId) return;
  stopFollowingEdits?.();
  stopFollowingEdits = subscribeToEdits(patternId, refreshLed);
  useLed.setState({ patternId, corner: {} });
  refreshLed();
}

export function moveLedCrop(change) {
  useLed.setState(({ corner }) => ({ corner: { ...corner, ...change } }));
  refreshLed();
}

export function chooseLedSize(size) {
  const { id } = useLed.getState().screen;
  useLed.setState({ size });
  useLedSettings.setState(({ sizeByScreen }) => ({
    sizeByScreen: { ...sizeByScreen, [id]: size },
  }));
}

/** Ends the connection, or gives up the attempt to make one. */
export function disconnectLed() {
  const ending = connection;
  connection = null;
  ending?.sender?.stop();
  useLed.setState(IDLE);
  return inTurn(() => ending?.link?.disconnect());
}

export function connectLed(screen) {
  const wasLost = useLed.getState().status === 'lost';
  disconnectLed();
  const own = (connection = {});
  const update = (change) => connection === own && useLed.setState(change);
  const onLost = () => {
    own.sender?.stop();
    if (own.link) update({ status: 'lost', delivery: null, error: null });
  };
  const onDelivery = (delivery, error = null) => update({ delivery, error });

  update({ status: 'connecting', screen });
  return inTurn(async () => {
    if (connection !== own) return;
    try {
      own.link = await device.ledScreen.connect(screen, { onLost });
    } catch (error) {
      update(wasLost ? { status: 'lost', error } : { ...IDLE, error });
      return;
    }
    if (connection !== own) return;
    const { size, sizes } = own.link;
    update({
      status: 'connected',
      size: size ?? useLedSettings.getState().sizeByScreen[screen.id] ?? null,
      sizeChoices: size ? null : sizes,
    });
    own.sender = createFrameSender(own.link, { read: readWanted, onDelivery });
    refreshLed();
  });
}

useLedSettings.subscribe(refreshLed);
usePatterns.subscribe(({ patterns }, before) => {
  const { patternId } = useLed.getState();
  if (!connection || patterns[patternId] === before.patterns[patternId]) return;
  // A pattern that was deleted, or whose owner signed out, must not stay on show.
  if (patterns[patternId]) refreshLed();
  else disconnectLed();
});
