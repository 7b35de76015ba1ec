// One use of a tool, from the finger landing until it lifts or is cancelled.
import { Draft } from './Draft.js';
import { mirrorsOf, TOOLS } from './index.js';

export class Gesture {
  /** Draws into `cells`, a copy of the pattern's that is on show. */
  constructor(toolId, { pattern, cells, settings, origin }) {
    this.toolId = toolId;
    this.tool = TOOLS[toolId];
    this.draft = new Draft(pattern, cells, mirrorsOf(toolId, settings.symmetry));
    this.follow = this.tool.begin(this.draft, settings, origin);
    this.moveTo(origin);
  }

  moveTo(peg) {
    this.peg = peg;
    if (!this.tool.actsOnLift) this.outcome = this.follow(peg);
  }

  /** The tool's last outcome, the pattern as drawn, and the range of cells that may differ. */
  finish() {
    const outcome = this.tool.actsOnLift ? this.follow(this.peg) : this.outcome;
    const { pattern, cells, touched } = this.draft;
    return { ...outcome, touched, pattern: { ...pattern, cells: cells.slice() } };
  }

  cancel() {
    this.draft.clear();
  }
}
