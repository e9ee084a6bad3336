export function createFakeAnalytics() {
  const events = [];
  return { events, track: (name, props) => events.push({ name, props }) };
}
