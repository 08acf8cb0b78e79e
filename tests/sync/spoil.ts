/** A fate for `Link.fault`: the server gets each change of a request as `edit` returns it. */
export function editChanges({ changes }, edit) {
  if (changes.length === 0) return undefined;
  const device = { deviceId: 'phone', deviceModel: 'Test' };
  return { body: JSON.stringify({ ...device, changes: changes.map(edit) }) };
}

/** Spoils one change on its way, so that the real server refuses it as invalid. */
export const spoil =
  ({ id }) =>
  (request) =>
    editChanges(request, (change) => (change.id === id ? { ...change, payload: {} } : change));
