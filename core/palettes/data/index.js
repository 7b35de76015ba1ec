// Every shipped palette, in the order the picker shows them.
import perlerMidi from './perler-midi.js';
import perlerMini from './perler-mini.js';
import perlerCaps from './perler-caps.js';
import hamaMidi from './hama-midi.js';
import hamaMini from './hama-mini.js';
import hamaMaxi from './hama-maxi.js';
import artkalS from './artkal-s.js';
import artkalR from './artkal-r.js';
import artkalC from './artkal-c.js';
import artkalA from './artkal-a.js';
import artkalM from './artkal-m.js';
import nabbi from './nabbi.js';
import yant from './yant.js';
import ikeaPyssla from './ikea-pyssla.js';
import mard221 from './mard-221.js';
import mard291 from './mard-291.js';
import coco from './coco.js';
import manman from './manman.js';
import panpan from './panpan.js';
import mixiaowo from './mixiaowo.js';
import kaka from './kaka.js';
import shishi from './shishi.js';
import tongqu from './tongqu.js';

export default [
  mard221,
  mard291,
  perlerMidi,
  perlerMini,
  perlerCaps,
  hamaMidi,
  hamaMini,
  hamaMaxi,
  artkalS,
  artkalR,
  artkalC,
  artkalA,
  artkalM,
  nabbi,
  yant,
  ikeaPyssla,
  coco,
  manman,
  panpan,
  mixiaowo,
  kaka,
  shishi,
  tongqu,
];
