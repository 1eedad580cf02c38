import { Buffer } from 'buffer';
import fc from 'fast-check';
import { encode } from 'iconv-lite';

import {
  type ChecklistCsvResult,
  type ChecklistCsvValues,
  MAX_CSV_BYTES,
  parseChecklistCsv,
  serializeChecklistCsv,
} from '../domain/checklistCsv';

function parseText(text: string, currency = 'USD'): ChecklistCsvResult {
  return parseChecklistCsv(Buffer.from(text), currency);
}

function parseCell(heading: string, cell: string): ChecklistCsvResult {
  return parseText(`name,${heading}\nTile,"${cell}"\n`);
}

function listNames({ rows }: ChecklistCsvResult): string[] {
  return rows.map(row => row.name);
}

describe('layout', () => {
  test('gives blank cells their defaults', () => {
    expect(parseText('name\nTile').rows).toEqual([
      {
        rowNumber: 2,
        name: 'Tile',
        category: 'other',
        quantity: 1,
        unit: 'each',
        phase: null,
        room: null,
        leadTimeDays: null,
        estCost: 0,
        status: 'to_order',
      },
    ]);
  });

  test.each(['Lead Time Days', 'lead_time_days', 'Lead time (days)'])(
    'matches the heading %s',
    heading => {
      expect(parseCell(heading, '21').rows[0]?.leadTimeDays).toBe(21);
    },
  );

  test('ignores a currency in a heading', () => {
    expect(parseCell('Est. cost (USD)', '5').rows[0]?.estCost).toBe(5000);
  });

  test('prefers the name heading to its synonyms', () => {
    expect(listNames(parseText('Item,Name\n1,Tile'))).toEqual(['Tile']);
  });

  test('lists the headings that it does not read', () => {
    expect(parseText('name,Aisle\nTile,4').ignoredHeadings).toEqual(['Aisle']);
  });

  test.each([
    ['a title row', 'Kitchen, 2027\n\nname;quantity\nTile;2', 4],
    ['a preamble that contains a heading', 'Name,Maple Street\nname,quantity\nTile,2', 3],
    ['a separator line', 'sep=;\r\nname;quantity\r\nTile;2', 2],
    ['tabs', 'quantity\tname\n2\tTile', 2],
    ['a byte order mark', '\ufeff"name",quantity\nTile,2', 2],
    ['mixed line endings and blank rows', 'name,quantity\r\n,\r \nTile,2\n\n', 4],
    ['numbered lines', 'Item,Description,Qty\n1,Tile,2', 2],
    ['product codes', 'Item #,Description,Qty\nA-17,Tile,2', 2],
    ['quantities headed Units', 'Item,Units\nTile,2', 2],
    ['a repeated header', 'name,quantity\nname,quantity\nTile,2', 3],
    ['Markdown fences', '```csv\nname,quantity\nTile,2\n```', 3],
  ])('reads a file with %s', (_description, text, rowNumber) => {
    expect(parseText(text)).toMatchObject({
      rows: [{ rowNumber, name: 'Tile', quantity: 2 }],
      errors: [],
    });
  });

  test('counts a quoted newline as part of one row', () => {
    expect(parseText('name,quantity\n"Tile\nwhite",2\nGrout,1').rows).toMatchObject([
      { rowNumber: 2, name: 'Tile\nwhite' },
      { rowNumber: 3, name: 'Grout' },
    ]);
  });

  test.each(['windows-1252', 'utf-8', 'utf-16'])('decodes %s', encoding => {
    const bytes = encode('name,quantity\r\nCafé tile,2\r\n', encoding);
    expect(listNames(parseChecklistCsv(bytes, 'USD'))).toEqual(['Café tile']);
  });

  test('decodes English UTF-8 text that has one multibyte character and no BOM', () => {
    expect(listNames(parseText('name\r\nTile m²\r\nDumpster'))).toEqual(['Tile m²', 'Dumpster']);
  });

  test.each([0, 1, 2])('decodes dense UTF-8 text at byte offset %d', offset => {
    const names = ['x'.repeat(offset + 1), ...Array<string>(20).fill('タイル'.repeat(20))];

    expect(listNames(parseText(['name', ...names].join('\n')))).toEqual(names);
  });

  test('decodes Windows-1252 characters that are far into the file and far apart', () => {
    const filler = 'Wall paint,1\r\n'.repeat(1000);
    const bytes = encode(
      `name,estCost\r\n${filler}Café tile,1\r\n${filler}Tap,5 €`,
      'windows-1252',
    );
    expect(parseChecklistCsv(bytes, 'EUR').rows.at(-1)).toMatchObject({
      name: 'Tap',
      estCost: 5000,
    });
  });
});

describe('values', () => {
  test('reads decimal commas under a semicolon header', () => {
    expect(parseText('name;quantity;estCost\nTile;12,5;99,90').rows).toMatchObject([
      { quantity: 12.5, estCost: 99_900 },
    ]);
  });

  test.each([
    [' 110.7 €', 110_700],
    ['$1,299.50', 1_299_500],
    ['1.299,50 EUR', 1_299_500],
    ['1\u00a0299,50', 1_299_500],
    ["CHF 1'299.50", 1_299_500],
    ['₹1,29,999', 129_999_000],
    ['99,-', 99_000],
    [' $-   ', 0],
    ['33.333333', 33_330],
  ])('reads the cost %j', (cell, expected) => {
    expect(parseCell('estCost', cell).rows[0]?.estCost).toBe(expected);
  });

  test('multiplies a unit price by the quantity', () => {
    expect(parseText('Item,Qty,Unit price\nPull,24,4.50').rows[0]?.estCost).toBe(108_000);
  });

  test('takes the unit from a quantity cell', () => {
    expect(parseCell('quantity', '7 boxes').rows).toMatchObject([{ quantity: 7, unit: 'boxes' }]);
  });

  test('drops NUL characters', () => {
    expect(listNames(parseText('name,quantity\nWall ti\0le,2'))).toEqual(['Wall tile']);
  });

  test('reads full-width digits', () => {
    expect(parseCell('quantity', '１４').rows[0]?.quantity).toBe(14);
  });

  test.each([
    ['leadTimeDays', '2 weeks'],
    ['Lead time (weeks)', '2'],
  ])('converts weeks under %s', (heading, cell) => {
    expect(parseCell(heading, cell).rows[0]?.leadTimeDays).toBe(14);
  });

  test.each([
    ['To order', 'to_order'],
    ['In transit', 'shipped'],
  ])('reads the status %s', (cell, expected) => {
    expect(parseCell('status', cell).rows[0]?.status).toBe(expected);
  });

  test.each([
    ['Appliances', 'appliance'],
    ['Garden', 'other'],
  ])('reads the category %s', (cell, expected) => {
    expect(parseCell('category', cell).rows[0]?.category).toBe(expected);
  });
});

describe('grouped digits', () => {
  test.each([
    ['a semicolon delimiter', 'name;quantity\nScrew;3.000', 3000],
    ['a comma delimiter', 'name,quantity\nScrew,"1,250"', 1250],
    ['another column', 'name\tquantity\testCost\nScrew\t3.000\t9,90', 3000],
    ['another row before the delimiter', 'name;quantity\nScrew;1,250\nTile;12.5', 1250],
  ])('follow %s', (_description, text, expected) => {
    expect(parseText(text).rows[0]?.quantity).toBe(expected);
  });

  test.each([
    ['nothing shows the convention', 'name\tquantity\nScrew\t3.000'],
    ['the other numbers conflict', 'name;quantity\nScrew;3.000\nTile;1,5\nGrout;2.5'],
  ])('are ambiguous when %s', (_description, text) => {
    expect(parseText(text).errors).toMatchObject([{ rowNumber: 2, reason: 'ambiguousNumber' }]);
  });
});

describe('row errors', () => {
  test('skips only the bad row', () => {
    expect(parseText('name,quantity\nTile,2\nGrout,lots\nPaint,1')).toMatchObject({
      rows: [{ name: 'Tile' }, { name: 'Paint' }],
      errors: [{ rowNumber: 3, column: 'quantity', value: 'lots', reason: 'notNumber' }],
    });
  });

  test.each([
    ['estCost', '($30.00)', 'negativeNumber'],
    ['estCost', '$(30.00)', 'negativeNumber'],
    ['estCost', '−30', 'negativeNumber'],
    ['estCost', '30.00-', 'negativeNumber'],
    ['estCost', '12k', 'notNumber'],
    ['estCost', '100-150', 'notNumber'],
    ['estCost', '$4.50/sq ft', 'notNumber'],
    ['estCost', '2000000000', 'tooLarge'],
    ['quantity', '-2', 'negativeNumber'],
    ['quantity', '12abc', 'notNumber'],
    ['quantity', '1 2', 'notNumber'],
    ['quantity', '1.2.3', 'notNumber'],
    ['quantity', 'Infinity', 'notNumber'],
    ['leadTimeDays', '2.5', 'notWholeDays'],
    ['leadTimeDays', '2 months', 'notNumber'],
    ['status', 'maybe', 'unknownStatus'],
    ['room', 'x'.repeat(201), 'tooLong'],
  ])('refuses the %s %j', (column, cell, reason) => {
    expect(parseCell(column, cell)).toMatchObject({ rows: [], errors: [{ column, reason }] });
  });

  test.each([
    ['missingName', ',2,,'],
    ['extraCells', 'Tile,2,each,$1,299.50'],
    ['conflictingUnit', 'Tile,2 boxes,sq ft,'],
    ['totalRow', 'Total,,,450'],
    ['totalRow', 'Kitchen subtotal,,,450'],
  ])('reports %s', (reason, line) => {
    expect(parseText(`name,quantity,unit,estCost\n${line}`).errors).toMatchObject([
      { rowNumber: 2, reason },
    ]);
  });

  test('keeps the rows after an unclosed quote', () => {
    expect(parseText('name,quantity\n"Tile,2\nGrout,1\n"Paint, white",3\nCaulk,1')).toMatchObject({
      rows: [{ rowNumber: 3 }, { rowNumber: 4, name: 'Paint, white' }, { rowNumber: 5 }],
      errors: [{ rowNumber: 2, reason: 'unbalancedQuote' }],
    });
  });
});

describe('limits', () => {
  test('reads 5,000 rows', () => {
    expect(parseText(`name\n${'Tile\n'.repeat(5000)}`).rows).toHaveLength(5000);
  });

  test('refuses 5,001 rows', () => {
    expect(parseText(`name\n${'Tile\n'.repeat(5001)}`)).toMatchObject({
      rows: [],
      errors: [{ reason: 'tooManyRows', limit: 5000 }],
    });
  });

  test('refuses a file over 5 MB', () => {
    expect(parseChecklistCsv(new Uint8Array(MAX_CSV_BYTES + 1), 'USD').errors).toMatchObject([
      { reason: 'fileTooLarge' },
    ]);
  });

  test('refuses arbitrary bytes without throwing', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), bytes => {
        expect(parseChecklistCsv(bytes, 'USD').errors).toMatchObject([{ reason: 'missingHeader' }]);
      }),
      { seed: 1 },
    );
  });
});

describe('export', () => {
  const text = fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength: 20 }),
      fc.string({ unit: fc.constantFrom(...'\'"=+-@,;\t\n a1') }),
      fc.constantFrom('=SUM(A1)', "'=SUM(A1)", 'Total', 'name'),
    )
    .map(value => value.trim())
    .filter(value => value !== '' && !value.includes('\0'));
  const values: fc.Arbitrary<ChecklistCsvValues> = fc.record({
    name: text,
    category: fc.constantFrom('tile', 'appliance', 'other'),
    quantity: fc.nat(9_999_999).map(thousandths => thousandths / 1000),
    unit: text,
    phase: fc.option(text),
    room: fc.option(text),
    leadTimeDays: fc.option(fc.nat(365)),
    estCost: fc.nat(99_999_999).map(cents => cents * 10),
    status: fc.constantFrom('to_order', 'ordered', 'shipped', 'delivered', 'installed'),
  });

  test.each(['USD', 'KWD'])('imports back unchanged in %s', currency => {
    fc.assert(
      fc.property(fc.array(values), rows => {
        expect(parseText(serializeChecklistCsv(rows, currency), currency)).toMatchObject({
          rows,
          errors: [],
        });
      }),
      { seed: 1 },
    );
  });

  test('keeps a formula as text', () => {
    const { rows } = parseText('name\n=SUM(A1)');
    expect(serializeChecklistCsv(rows, 'USD')).toContain(`\r\n"'=SUM(A1)",`);
  });
});
