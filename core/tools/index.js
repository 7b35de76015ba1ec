// The drawing tools. Each keeps one contract:
//
//   begin(draft, settings, origin)  starts a gesture and returns follow(peg), which is called for
//                                   the first peg and each one after it. It draws on the draft and
//                                   may return { extent, picked, selection } for the editor to show.
//   options                         the settings that the user can change for it
//   usesColor                       it lays the drawing color
//   actsOnLift                      follow is called once, on lifting, so that the first finger
//                                   of a pinch does not flash a change across the board
import { ellipse } from './ellipse.js';
import { eraser } from './eraser.js';
import { eyedropper } from './eyedropper.js';
import { fill } from './fill.js';
import { hand } from './hand.js';
import { line } from './line.js';
import { pencil } from './pencil.js';
import { rectangle } from './rectangle.js';
import { replace } from './replace.js';
import { select } from './select.js';
import { trace } from './trace.js';

const BASIC_TOOLS = { pencil, eraser, fill, eyedropper, line, rectangle, replace };

export const TOOLS = { ...BASIC_TOOLS, ellipse, select, trace, hand };

export const BASIC_TOOL_IDS = Object.keys(BASIC_TOOLS);

export const NIB_SIZES = [1, 2, 3, 5, 8];

const MIRRORS = {
  none: { leftRight: false, upDown: false },
  leftRight: { leftRight: true, upDown: false },
  upDown: { leftRight: false, upDown: true },
  both: { leftRight: true, upDown: true },
};

export const SYMMETRIES = Object.keys(MIRRORS);

export const mirrorsOf = (toolId, symmetry) =>
  MIRRORS[TOOLS[toolId].options.includes('symmetry') ? symmetry : 'none'];
