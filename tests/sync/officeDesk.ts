import { dump } from './setUp';

export const onlyFor = (prefix, fate) => (request) =>
  request.path.startsWith(prefix) ? fate : undefined;

/** Every row of the first account that used a phone. */
export const heldText = async (phone) => JSON.stringify((await dump(phone)).rows);

/** What a dispatcher sees and does in the app. */
export async function officeDesk({ signedInPhone, timeline }) {
  const { session } = await signedInPhone('dispatcher');
  session.setForeground(false);
  const { office } = session;
  return {
    session,
    items: (list = 'open') => timeline.finish(office.attention(list)),
    act: (id, action) => timeline.finish(office.actOnItem(id, action)),
    signOut: (id) => timeline.finish(office.signOutDevice(id)),
    phonesOf: async (name) =>
      (await timeline.finish(office.devices())).filter(({ username }) => username === name),
  };
}
