import assert from 'node:assert/strict';
import { rescueFileOf } from '../harness/rescueFile';

async function saveFile(person) {
  const { run, phone } = person;
  const bytes = await rescueFileOf(phone);
  person.rescueFile = { bytes, entries: run.ledger.of(phone, 'saved') };
}

/** The office loads a person's last file, perhaps long after it was saved, and then once more. */
async function loadFile({ world: { office } }, { rescueFile }) {
  // After a restore, nothing tells the server that a change in an old file was since discarded.
  if (!rescueFile?.entries.every(({ state }) => state === 'saved')) return;
  await office.rescue(rescueFile.bytes);
  const feed = await office.feed();
  const rescuedIds = new Set(feed.filter(({ rescued }) => rescued).map(({ id }) => id));
  for (const entry of rescueFile.entries.filter(({ id }) => rescuedIds.has(id))) {
    Object.assign(entry, { wasTaken: true, wasTakenLate: true });
  }
  const { repeated } = await office.rescue(rescueFile.bytes);
  const applied = rescueFile.entries.filter(({ id }) => feed.some((event) => event.id === id));
  assert(repeated >= applied.length, 'A file that was loaded twice was not taken for a repeat');
}

async function signOutAsLost({ world: { office }, random }) {
  const device = random.pick(await office.stored('devices'));
  if (device) await office.signOutDevice(device.id);
}

/** Work that reaches the office in a file, and phones that the office signs out. */
export const phoneMishaps = {
  habits: { saveFile: { weight: 3, act: saveFile } },
  mishaps: {
    'rescue file': { weight: 3, strike: loadFile },
    'lost phone': { weight: 1, strike: signOutAsLost },
  },
};
