// Everything that a user can do to an editing session, for property tests and benchmarks.
import fc from 'fast-check';
import { getPalette } from '../../core/palettes/index.js';
import { ANTICLOCKWISE, CLOCKWISE, flipPattern, turnPattern } from '../../core/pattern/orient.js';
import { outlinePattern } from '../../core/pattern/outline.js';
import { changePalette, planSubstitutions } from '../../core/pattern/recolor.js';
import { resizePattern, shiftPattern, trimPattern } from '../../core/pattern/reframe.js';
import { removeStrays } from '../../core/pattern/removeStrays.js';
import { copySelection, deleteSelection, turnSelection } from '../../core/pattern/selection.js';
import { NIB_SIZES, SYMMETRIES, TOOLS } from '../../core/tools/index.js';

export function stroke(session, [first, ...rest], beadFromUnderlay) {
  session.startStroke(first, beadFromUnderlay);
  rest.forEach((peg) => session.moveStroke(peg));
  session.endStroke();
}

const anyCoordinate = fc.integer({ min: -2, max: 12 });
const anyPeg = fc.record({ x: anyCoordinate, y: anyCoordinate });
const anySide = fc.integer({ min: 1, max: 16 });
const anyShare = fc.constantFrom(0, 0.5, 1);
const oneOf = (...values) => fc.constantFrom(...values);
const withArgument = (change, anyArgument) =>
  anyArgument.map((argument) => (pattern) => change(pattern, argument));

const anyChange = fc.oneof(
  withArgument(flipPattern, oneOf('leftRight', 'upDown')),
  withArgument(turnPattern, oneOf(CLOCKWISE, ANTICLOCKWISE)),
  withArgument((pattern, { x, y }) => shiftPattern(pattern, x, y), anyPeg),
  withArgument(
    resizePattern,
    fc.record({ width: anySide, height: anySide, anchor: fc.record({ x: anyShare, y: anyShare }) }),
  ),
  withArgument(outlinePattern, oneOf(1, 2)),
  withArgument(
    (pattern, id) => changePalette(pattern, id, planSubstitutions(pattern, id)),
    oneOf('mard-291', 'hama-midi', 'ikea-pyssla'),
  ),
  withArgument(
    (pattern, centerX) => ({ ...pattern, underlay: { ...pattern.underlay, centerX } }),
    oneOf(0.1, 7 / 3),
  ),
  oneOf(trimPattern, (pattern) => ({ ...pattern, cells: removeStrays(pattern) })),
);

const anyStroke = fc.record({
  toolId: oneOf(...Object.keys(TOOLS)),
  pegs: fc.array(anyPeg, { minLength: 1, maxLength: 4 }),
  shade: fc.nat(),
  size: oneOf(...NIB_SIZES),
  filled: fc.boolean(),
  erases: fc.boolean(),
  symmetry: oneOf(...SYMMETRIES),
});

function draw(session, { toolId, pegs, shade, size, ...settings }) {
  const { colors } = getPalette(session.store.getState().pattern.paletteId);
  session.chooseColor(1 + (shade % colors.length));
  session.chooseTool(toolId);
  session.store.setState(({ sizes }) => ({ ...settings, sizes: { ...sizes, [toolId]: size } }));
  stroke(session, pegs, (x, y) => (x + y) % 4);
}

function workOnSelection(session, [target, change], afterStep) {
  const corner = { x: 0, y: 0 };
  ['pencil', 'select'].forEach(session.chooseTool);
  stroke(session, [corner, { x: 3, y: 2 }]);
  stroke(session, [corner, target]);
  afterStep();
  session.editSelection('select', change);
}

const asEdit = (anyValue, act) =>
  anyValue.map((value) => async (session, afterStep) => {
    await act(session, value, afterStep);
    afterStep();
  });

/** `edit(session, afterStep)` calls `afterStep` wherever one undo step may have been made. */
export const anyEdit = fc.oneof(
  { weight: 4, arbitrary: asEdit(anyStroke, draw) },
  { weight: 4, arbitrary: asEdit(anyChange, (session, change) => session.edit('change', change)) },
  asEdit(fc.tuple(anyPeg, oneOf(copySelection, deleteSelection, turnSelection)), workOnSelection),
  asEdit(fc.constant(), (session) => session.save()),
);
