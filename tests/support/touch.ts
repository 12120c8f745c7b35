/** Real touch events, through the browser's input pipeline. A point is `{ x, y }` on the page. */
export async function createTouch(page) {
  const cdp = await page.context().newCDPSession(page);
  const fingers = new Map();
  const send = (type, touchPoints = [...fingers].map(([id, { x, y }]) => ({ id, x, y }))) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });

  const touch = {
    /** Puts more fingers down. */
    async down(...points) {
      for (const point of points) fingers.set(Math.max(-1, ...fingers.keys()) + 1, point);
      await send('touchStart');
    },
    /** Slides the fingers, in the order in which they came down, to these points. */
    async move(targets, steps = 8) {
      const starts = [...fingers];
      for (let step = 1; step <= steps; step++) {
        [targets].flat().forEach((to, i) => {
          const [id, from] = starts[i];
          const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
          fingers.set(id, { x: along('x'), y: along('y') });
        });
        await send('touchMove');
      }
    },
    async liftLast() {
      const [id, point] = [...fingers].at(-1);
      fingers.delete(id);
      await send('touchEnd', [{ id, ...point }]);
    },
    async up(type = 'touchEnd') {
      fingers.clear();
      await send(type);
    },
    cancel: () => touch.up('touchCancel'),
    hold: (ms = 800) => page.waitForTimeout(ms),
    /** Down and up are sent together, so a slow machine can't turn a tap into a hold. */
    async tap(...points) {
      await Promise.all([touch.down(...points), touch.up()]);
    },
    async doubleTap(point) {
      await Promise.all([touch.tap(point), touch.tap(point)]);
    },
    async drag(from, to, steps = 8) {
      await touch.down(...[from].flat());
      await touch.move(to, steps);
      await touch.up();
    },
  };
  return touch;
}

/** Waits until a touch at the point would not count as the second half of a double tap. */
export async function whenClear(page, point) {
  const clear = ({ x, y }) => document.elementFromPoint(x, y)?.dataset.testid !== 'tap-shield';
  if (!(await page.evaluate(clear, point))) await page.waitForFunction(clear, point);
  return point;
}

export async function centre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return whenClear(locator.page(), { x: x + width / 2, y: y + height / 2 });
}

export const offset = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });
