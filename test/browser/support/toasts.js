const MIN_TOAST_TIMEOUT_MS = 2000;

/**
 * Drops the timers that dismiss toasts, so that a slow machine cannot miss one.
 * Shorter timers still run, which axe and the planner need and a paused
 * `page.clock` would prevent. Call it before the app is opened.
 */
export const disableToastTimeouts = page =>
  page.addInitScript(minTimeout => {
    const setNativeTimeout = window.setTimeout;
    window.setTimeout = (callback, timeout, ...args) =>
      timeout >= minTimeout ? 0 : setNativeTimeout(callback, timeout, ...args);
  }, MIN_TOAST_TIMEOUT_MS);
