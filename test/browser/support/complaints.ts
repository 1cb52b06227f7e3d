const HARMLESS = [
  // Software WebGL remarks on its own speed.
  /GPU stall due to ReadPixels/,
  // Chromium logs each refusal and lost connection, which the app handles. A 5xx counts.
  /Failed to load resource: (the server responded with a status of 4|net::ERR_)/,
];

/** Collects the errors and warnings of every page in a browser context. */
export function collectComplaints(context) {
  const heard = [];
  const expected = [...HARMLESS];
  context.on('weberror', failure => heard.push(failure.error().stack));
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      heard.push(message.text());
    }
  });
  return {
    /** Lets a test provoke one on purpose. */
    allow: pattern => expected.push(pattern),
    unexpected: () =>
      heard.filter(text => !expected.some(pattern => pattern.test(text))),
  };
}
