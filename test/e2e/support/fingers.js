// Real touches through Chromium's debugging protocol, at points `{ x, y }` of the page.

// A finger that leaves at speed starts a fling, and Chromium spends the next tap on stopping it.
const REST_MS = 120;

export async function createFingers(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  const down = (...points) => send('touchStart', points);
  let hasMoved = false;

  function move(...points) {
    hasMoved = true;
    return send('touchMove', points);
  }

  async function up() {
    if (hasMoved) await page.waitForTimeout(REST_MS);
    hasMoved = false;
    await send('touchEnd', []);
  }

  return {
    /** Each takes the points of all the fingers that are on the screen. */
    down,
    move,
    up,
    cancel: () => send('touchCancel', []),
    // Sent together, so that a slow machine cannot stretch a tap into a long press.
    tap: (...points) => Promise.all([down(...points), up()]),
    /** Each frame lists every finger's point. */
    async sweep([first, second, ...rest]) {
      await Promise.all([down(...first), move(...second)]);
      for (const frame of rest) await move(...frame);
      await up();
    },
  };
}
