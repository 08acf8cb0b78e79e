import type { SerialChange, SerialFacts } from '../records/historyFacts';

const UNUSED = { superseded: 'a later entry stands', noUnit: 'the line has no unit for it' };
const BECAUSE = {
  reopened: 'the delivery was reopened',
  productChanged: 'the product was changed',
};

function changeWords({ from, to, unused }: SerialChange): string {
  const aside = unused ? UNUSED[unused] : from && `was ${from}`;
  return (to || 'cleared') + (aside ? ` (${aside})` : '');
}

export function serialSentence({ description, serials, because }: SerialFacts): string {
  const cause = because ? `, because ${BECAUSE[because]}` : '';
  return `Serial for ${description}: ${serials.map(changeWords).join(', ')}${cause}`;
}
