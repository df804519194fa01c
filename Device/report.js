/**
 * The seam for monitoring. No vendor is attached, so it writes to the device's own log, and only
 * the kind of error and its stack: a message could quote a diary, a birth or a step count.
 */
export function report(error) {
  if (process.env.NODE_ENV === 'test') return;
  const frames = String(error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => /^\s*at |@.*:\d+/.test(line));
  console.error([error?.name ?? 'Error', ...frames].join('\n'));
}
