import type * as Phone from './handOver';

let lastUrl = '';

/** What the browser has downloaded is out of the app's reach. */
export const removeHandedOver: typeof Phone.removeHandedOver = () => URL.revokeObjectURL(lastUrl);

export const handOverZip: typeof Phone.handOverZip = async (name, fill) => {
  removeHandedOver();
  const pieces: Blob[] = [];
  const result = await fill((piece) => pieces.push(new Blob([new Uint8Array(piece)])));
  lastUrl = URL.createObjectURL(new Blob(pieces, { type: 'application/zip' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  return result;
};
