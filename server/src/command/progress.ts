const TERMINAL_EVERY_MS = 100;
const LOG_EVERY_MS = 1000;

/** On standard error: one line that is rewritten on a terminal, or a line a second in a log. */
export function showProgress() {
  const { stderr } = process;
  let shownMs = Date.now();

  function clear() {
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    stderr.clearLine(1);
  }
  function update(done: number, total: number) {
    if (Date.now() - shownMs < (stderr.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS)) return;
    shownMs = Date.now();
    clear();
    const percent = Math.floor((100 * done) / total);
    stderr.write(`${done} of ${total} records… ${percent}%${stderr.isTTY ? '' : '\n'}`);
  }
  return { update, clear };
}
