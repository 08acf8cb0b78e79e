import type { Printout } from '@/platform/printer';
import { markup, type Markup } from './markup';
import { stripLengthMm } from './stripLength';

export const PAPERS = {
  a4: () => ({ widthMm: 210, heightMm: 297, marginMm: 16 }),
  // A roll's printers reach 72 of the 80 mm.
  roll80: ({ html }: Markup) => ({ widthMm: 80, heightMm: stripLengthMm(html), marginMm: 4 }),
};
export type PaperSize = keyof typeof PAPERS;

/** Black alone, since a receipt printer turns grey into specks. */
export function styleSheet(size: PaperSize, { widthMm, heightMm, marginMm }: Printout['paper']) {
  const wide = markup`
    body { font-size: 10.5pt }
    header, .parties { display: flex; gap: 2em; justify-content: space-between }
    header > :last-child { text-align: right }
    .parties > * { flex: 1 }
    .sums { width: 60%; min-width: 16em; margin-left: auto }
    @media screen and (max-width: 400px) { body { font-size: 8pt } }`;
  const narrow = markup`
    body { font-size: 9pt }
    header { text-align: center }
    header > :last-child { margin-top: .8em }`;
  return markup`
    @page { size: ${widthMm}mm ${heightMm}mm; margin: ${marginMm}mm }
    html { background: white; -webkit-text-size-adjust: none }
    body { margin: 0; color: black; font-family: system-ui, Helvetica, Arial, sans-serif; line-height: 1.35; overflow-wrap: anywhere }
    @media screen { body { max-width: ${widthMm - 2 * marginMm}mm; margin: auto; padding: 16px } }
    header { padding-bottom: 1em; border-bottom: 2px solid }
    h1, .company { margin: 0; font-size: 1.45em; font-weight: 700 }
    h2 { margin: 1.6em 0 .4em; font-size: .85em; letter-spacing: .06em; text-transform: uppercase; break-after: avoid }
    p { margin: 0; white-space: pre-wrap }
    small { display: block; font-size: .88em }
    table { width: 100%; border-collapse: collapse }
    tr, .whole { break-inside: avoid }
    td { padding: .45em 0; border-top: .5px solid; vertical-align: top }
    td + td { padding-left: 1em; text-align: right; white-space: nowrap }
    .sums { break-inside: avoid }
    .sums td { padding: .2em 0; border: 0 }
    .sums tr:first-child td { padding-top: .6em }
    .strong { font-size: 1.15em; font-weight: 700 }
    .notice { margin-top: 1.2em }
    .entry { padding: .45em 0; border-top: .5px solid; break-inside: avoid }
    img { display: block; max-width: 60mm; max-height: 28mm; margin-bottom: .4em }
    ${size === 'a4' ? wide : narrow}`;
}
