const QUIET_MS = 100;

/**
 * Calls `run` once `poke` has not been called for a moment. A poke sets no new timer, since a drag
 * pokes on every frame, and `busy` keeps it waiting while a finger only pauses.
 */
export function createQuietTimer(run: () => void, busy: () => boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let poked = false;

  function check() {
    timer = poked || busy() ? setTimeout(check, QUIET_MS) : undefined;
    poked = false;
    if (timer === undefined) run();
  }

  return {
    isWaiting: () => timer !== undefined,
    poke() {
      poked = timer !== undefined;
      timer ??= setTimeout(check, QUIET_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
