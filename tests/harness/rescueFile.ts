/** What "Save unsent work to a file" gives. */
export async function rescueFileOf({ client, session }, account = session.account) {
  const pieces = [];
  await client.writeRescueFile(account, (piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}
