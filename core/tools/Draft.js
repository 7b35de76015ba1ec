// The cells that a gesture is drawing on, and the pattern to go back to if it is cancelled.
export class Draft {
  /** `cells` starts out equal to the pattern's and is changed in place; the pattern never is. */
  constructor(pattern, cells, mirrors) {
    this.pattern = pattern;
    this.cells = cells;
    this.width = pattern.width;
    this.height = pattern.height;
    this.mirrorsX = mirrors.leftRight;
    this.mirrorsY = mirrors.upDown;
    this.touched = { from: cells.length, to: 0 };
  }

  holds({ x, y }) {
    return x >= 0 && x < this.width && y >= 0 && y < this.height;
  }

  /** The color that the peg had before the gesture. */
  colorAt({ x, y }) {
    return this.pattern.cells[y * this.width + x];
  }

  /** The peg, and its mirror images under the symmetry. */
  reflections({ x, y }) {
    const columns = this.mirrorsX ? [x, this.width - 1 - x] : [x];
    const rows = this.mirrorsY ? [y, this.height - 1 - y] : [y];
    return rows.flatMap((row) => columns.map((column) => ({ x: column, y: row })));
  }

  /** Paints the pegs `left` to `right` and their mirror images, as far as they are on the board. */
  paintRow(y, left, right, color) {
    const { width, height } = this;
    const first = left < 0 ? 0 : left;
    const last = right < width ? right : width - 1;
    if (y < 0 || y >= height || first > last) return;
    this.paintBothSides(y * width, first, last, color);
    if (this.mirrorsY) this.paintBothSides((height - 1 - y) * width, first, last, color);
  }

  paintBothSides(rowStart, first, last, color) {
    const { cells, touched } = this;
    const rowEnd = rowStart + this.width;
    cells.fill(color, rowStart + first, rowStart + last + 1);
    if (this.mirrorsX) cells.fill(color, rowEnd - 1 - last, rowEnd - first);
    if (rowStart < touched.from) touched.from = rowStart;
    if (rowEnd > touched.to) touched.to = rowEnd;
  }

  /** Lets `change` write anywhere in the cells. */
  rewrite(change) {
    change(this.cells);
    this.touched = { from: 0, to: this.cells.length };
  }

  /** Takes back all that was drawn. */
  clear() {
    const { from, to } = this.touched;
    if (from < to) this.cells.set(this.pattern.cells.subarray(from, to), from);
  }
}
