import { drawBackground, drawRect, SHADOW, type Drawing } from './svg';

type Line = [label: string, value: string];

function drawDocument(issuer: string, title: string, lines: Line[]): string {
  const rows = lines.map(
    ([label, value], index) =>
      `<g transform="translate(0 ${150 + index * 30})" font-size="11"><text x="70">${label}</text>
        <text x="290" text-anchor="end">${value}</text><path d="M70 11h220" stroke="#ccc" stroke-dasharray="2"/></g>`,
  );
  return `<g fill="#222"><text x="180" y="80" text-anchor="middle" font-size="16" font-weight="bold">${issuer}</text>
    <text x="180" y="102" text-anchor="middle" font-size="11">${title}</text>${rows.join('')}
    <text x="180" y="330" text-anchor="middle" font-size="9" fill="#777">Sample document</text></g>`;
}

const HARDWARE_RECEIPT = drawDocument('Millbrook Building Supply', 'Sales receipt', [
  ['Plastic sheeting', '38.00'],
  ['Zipper door kit', '29.00'],
  ['Floor protection roll', '29.00'],
  ['Total', '96.00'],
]);

export const RECEIPT_PHOTO: Drawing = {
  height: 420,
  markup: `${drawBackground('#b98c5a', 'filter="url(#grain)"')}
    <g transform="rotate(-3 180 210)">${drawRect([50, 30, 260, 350], '#fcfbf7', SHADOW)}${HARDWARE_RECEIPT}</g>`,
};

export const DOCUMENT_MARKUPS: Record<string, string> = {
  'cabinet-receipt': drawDocument('Northfield Cabinet Co.', 'Deposit receipt', [
    ['Shaker cabinets, 14 units', '14,200.00'],
    ['Deposit paid', '7,100.00'],
    ['Due on delivery', '7,100.00'],
  ]),
  permit: drawDocument('Building Department', 'Residential alteration permit', [
    ['Work', 'Kitchen remodel'],
    ['Trades', 'Plumbing, electrical'],
    ['Inspections', 'Rough-in, final'],
  ]),
  'sink-warranty': drawDocument('Undermount sink', 'Limited warranty', [
    ['Basin', '10 years'],
    ['Drain fittings', '1 year'],
  ]),
  'range-manual': drawDocument('Range', 'Installation guide', [
    ['Opening width', '30 in'],
    ['Circuit', '240 V, 40 A'],
    ['Clearance above', '30 in'],
  ]),
};
