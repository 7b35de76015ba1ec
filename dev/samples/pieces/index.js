// Sample bead art. In each piece a letter stands for a MARD bead code and a dot for an empty peg.
export { balloon } from './balloon.js';
export { bubbleTea } from './bubbleTea.js';
export { cactus } from './cactus.js';
export { coaster } from './coaster.js';
export { frog } from './frog.js';
export { iceCream } from './iceCream.js';
export { lighthouse } from './lighthouse.js';
export { luckyCat } from './luckyCat.js';
export { panda } from './panda.js';
export { penguin } from './penguin.js';
export { rainbow } from './rainbow.js';
export { shiba } from './shiba.js';
export { strawberry } from './strawberry.js';
export { sunset } from './sunset.js';
export { toadstool } from './toadstool.js';
export { watermelon } from './watermelon.js';
export { whale } from './whale.js';
