// Hands in the fake LED screens, and shows what the connected one displays in a corner of the page.
import { createFakeLedScreen } from '../../test/led/fakeLedScreen.js';

const monitor = Object.assign(new Image(), { id: 'fake-led-screen', alt: '' });
monitor.style.cssText = `position: fixed; left: 4px; top: 40%; width: 64px; z-index: 9999;
  border: 3px solid #222; border-radius: 4px; image-rendering: pixelated; pointer-events: none`;

function display({ isConnected, width, height, frames, brightness }) {
  const rgb = frames.at(-1);
  if (!isConnected || !rgb) return monitor.remove();
  const pixels = new ImageData(width, height);
  pixels.data.set(pixels.data.map((_, i) => (i % 4 === 3 ? 255 : rgb[i - (i >> 2)])));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').putImageData(pixels, 0, 0);
  monitor.src = canvas.toDataURL();
  monitor.style.filter = `brightness(${40 + brightness * 0.6}%)`;
  document.body.append(monitor);
}

export const ledScreen = createFakeLedScreen({ onChange: display });

// For the browser tests and the console: `fakeRadio.setState('PoweredOff')`.
globalThis.fakeRadio = ledScreen.radio;
