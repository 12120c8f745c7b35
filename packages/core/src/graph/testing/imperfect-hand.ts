const [MISS, JITTER, APART_MS, FRAME_MS] = [12, 1.9, 120, 20];

/** Plays gestures on a fake graph with fingers that miss, tremble and don't keep time. */
export function imperfectHand(graph, random) {
  const between = (low, high) => low + (high - low) * random();
  function within({ x, y }, radius) {
    const [angle, away] = [between(0, 2 * Math.PI), radius * Math.sqrt(random())];
    return { x: x + away * Math.cos(angle), y: y + away * Math.sin(angle) };
  }

  /** Each finger is `[aim, ...legs]`, a leg being `[dx, dy]`. They rest for `restMs` before moving. */
  function play(plans, restMs = 0) {
    const lateMs = () => (plans.length > 1 ? between(0, APART_MS) : 0);
    const legMs = between(160, 400);
    const landings = plans.map(lateMs);
    const startMs = Math.max(...landings) + restMs;
    const legCount = Math.max(...plans.map((plan) => plan.length - 1));
    const starts = plans.map(() => (legCount > 0 ? startMs + lateMs() : startMs));
    const endMs = Math.max(...starts) + legCount * legMs + between(2 * FRAME_MS, 100);
    let fingers = plans.map(([aim, ...legs], id) => {
      return { id, legs, from: within(aim, MISS), upMs: endMs + lateMs(), isDown: false };
    });
    for (let ms = 0; fingers.length > 0; ms += FRAME_MS) {
      for (const finger of fingers) {
        const { id, legs, from } = finger;
        const place = legs.reduce(({ x, y }, [dx, dy], leg) => {
          const done = Math.min(1, Math.max(0, (ms - starts[id]) / legMs - leg));
          return { x: x + done * dx, y: y + done * dy };
        }, from);
        if (ms >= finger.upMs) graph.up(id);
        else if (finger.isDown) graph.input.move([{ id, ...within(place, JITTER) }]);
        else if ((finger.isDown = ms >= landings[id])) graph.down(from, id);
      }
      fingers = fingers.filter(({ upMs }) => ms < upMs);
      graph.wait(FRAME_MS);
    }
  }

  return { between, play, oneOf: (list) => list[Math.floor(between(0, list.length))] };
}
