/** A V8 or Hermes frame, which ends in a line and column. */
const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** Keeps the type and the stack frames of `error`. Its message may quote what a user typed. */
export function redactError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error();
  // Crashlytics sends the message but not the name.
  const report = new Error(`${source.name} (message removed)`);
  const lines = (source.stack ?? '').replace(source.message, '').split('\n');
  report.name = source.name;
  report.stack = [String(report), ...lines.filter(line => STACK_FRAME.test(line))].join('\n');
  return report;
}
