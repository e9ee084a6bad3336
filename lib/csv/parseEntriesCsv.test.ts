import fc from 'fast-check';

import { getCalendarDate, isCalendarDate } from '@/lib/dates/calendarDate';
import { CURRENT_DATE, SEEDED_RUNS } from '@/test/support/testData';

import { parseEntriesCsv } from './parseEntriesCsv';

function parseText(csvText, answers = {}) {
  return parseEntriesCsv(csvText, { currentDate: CURRENT_DATE, ...answers });
}

const EXPECTED_ROW = { measuredAt: '2026-03-16', weightKg: 80.6 };

describe('layout', () => {
  it.each([
    ['semicolons and decimal commas', 'Datum;Gewicht (kg)\r\n16.03.2026;80,6\r\n'],
    ['tabs and reversed columns', 'WEIGHT_KG\tDATE\r80.6\t2026-03-16'],
    [
      'title, comment and empty rows',
      '\uFEFFMy log,,\nExported,2026-04-01\n,,\ndate,weight_kg\n# note\n2026-03-16,80.6\n,,',
    ],
    ['padding around quoted cells', ' date , weight_kg\n"2026-03-16", "80.6" '],
    ['a unit in the preamble', '#Units: kg\n#date;weight;weight trend\n2026-03-16;80.6;79'],
    ['a unit column', 'Date,Weight,Unit\n2026-03-16,80.6,kgs'],
    ['a row of units', 'Date,Weight\n,(kg)\n2026-03-16,80.6'],
    ['a unit in the cell and no header', '2026-03-16,80.6\u00a0kg'],
    ['a column of changes', 'Date,Current weight (kg),+/- kg\n2026-03-16,80.6,2.5'],
    ['a shorter repeated header', 'Date,kg,Notes\nDate,kg\n2026-03-16,80.6'],
    ['grams', 'timestamp,weight grams\n2026-03-16,80600'],
    [
      'other weight-like columns',
      'Date,Fat mass (kg),Goal weight (kg),Weight in kg\n2026-03-16,17,75,80.6',
    ],
    ['the same weight in two units', 'Date,WeightKg,WeightPounds\n2026-03-16,80.6,177.7'],
    [
      'other date columns',
      'type,creationDate,startDate,unit,value\nHKQuantityTypeIdentifierBodyMass,2026-04-01,2026-03-16,kg,80.6',
    ],
    ['a date row above its readings', 'Time,Weight,\n" Mar 16, 2026",\n7:13 AM,80.6 kg,'],
    ['a repeated header', 'date,weight_kg\ndate,weight_kg\n2026-03-16,80.6'],
  ])('reads a file with %s', async (_description, csvText) => {
    expect(await parseText(csvText)).toMatchObject({ rows: [EXPECTED_ROW], skippedRows: [] });
  });

  it.each([
    ['a note', 'Date,kg,Notes\nStart,,new diet\n2026-03-16,80.6'],
    ['formula zeros', 'Date,kg,lb,st\n2026-03-09,,0,0\n2026-03-16,80.6,177.7,12.7'],
  ])('continues after a row of %s', async (_description, csvText) => {
    expect(await parseText(csvText)).toMatchObject({
      rows: [EXPECTED_ROW],
      skippedRows: [{ lineNumber: 2 }],
    });
  });

  it('orders the readings of a day by time', async () => {
    const { rows } = await parseText(
      'Date,Time,kg\n2026-03-16,1:00 PM,83\n2026-03-16,12:10 AM,81\n2026-03-16,7:00 AM,82',
    );

    expect(rows.map((row) => row.weightKg)).toEqual([81, 82, 83]);
  });

  it('reverses the untimed readings of a day in a newest-first file', async () => {
    const { rows } = await parseText('Date,kg\n2026-03-16,83\n2026-03-16,82\n2026-03-15,81');

    expect(rows.map((row) => row.weightKg)).toEqual([81, 82, 83]);
  });
});

describe('dates', () => {
  it.each([
    '2026/3/16',
    '20260316',
    '3/16/26',
    '16-03-2026',
    '16-Mar-26',
    '16th March 2026',
    'Monday, March 16, 2026 at 9:34\u202fPM',
    '2026年3月16日',
    '46097',
    '2026-03-16 23:40:02',
    '2026-03-16 21:30:00 -0800',
    '2026-03-16T00:30:00+13:00',
    '2026-03-16T00:00:00.000Z',
  ])('takes %s as written', async (dateText) => {
    expect(await parseText(`date,weight_kg\n"${dateText}",80.6`)).toMatchObject({
      rows: [EXPECTED_ROW],
    });
  });

  it.each([
    ['2026-03-16T23:30:00Z', '2026-03-16T23:30:00Z'],
    ['2026-03-16 00:30:00 +0000', '2026-03-16T00:30:00Z'],
    ['1773703800', '2026-03-16T23:30:00Z'],
  ])('converts the UTC timestamp %s to the day of the device', async (dateText, instant) => {
    const { rows } = await parseText(`date,weight_kg\n${dateText},80.6`);

    expect(rows[0].measuredAt).toBe(getCalendarDate(new Date(instant)));
  });

  it('applies the order of one unambiguous date to the whole column', async () => {
    const { rows } = await parseText('date,kg\n02/03/2026,81\n16/03/2026,80');

    expect(rows[0].measuredAt).toBe('2026-03-02');
  });
});

describe('units', () => {
  it.each([
    ['Weight', '12st 11lb', 81.193],
    ['Weight', '12 stone 11', 81.193],
    ['st,lbs', '12,11', 81.193],
    ['Weight (st/lb),', '12,11', 81.193],
    ['Weight (st lb)', '12-11', 81.193],
    ['Weight', '12 st. 11 lbs.', 81.193],
    ['lbs,oz', '28,14', 13.097],
    ['Weight', '28 lb 14 oz', 13.097],
    ['st,lbs', '13,', 82.554],
    ['Weight (st),Weight (lb)', '13,182', 82.554],
    ['Weight (kg)', '179.4 lbs', 81.374],
  ])('reads the weight under %s from %s', async (header, cells, weightKg) => {
    expect(await parseText(`Date,${header}\n2026-03-16,${cells}`)).toMatchObject({
      rows: [{ weightKg }],
    });
  });

  it.each([
    ['Height (in)', '69', 175.26],
    ['Height', `5'9"`, 175.26],
    ['Height ft,Height in', '5,9', 175.26],
    ['Height (ft/in),', '5,9', 175.26],
    ['Length (cm)', '92', 92],
    ['Height (cm)', '0', undefined],
    ['Height in m', '1.78', 178],
    ['Height (cm)', '--', undefined],
  ])('reads the height under %s from %s', async (header, cells, heightCm) => {
    expect(await parseText(`Date,kg,${header}\n2026-03-16,80,${cells}`)).toMatchObject({
      rows: [{ heightCm }],
    });
  });
});

describe.each(
  [
    ['weightUnit', 'Date,Weight\n2026-03-16,179.4', 'lb', { weightKg: 81.374 }],
    [
      'weightUnit',
      'Goal weight: 70 kg\nDate,Weight (kg/lb)\n2026-03-16,179.4',
      'lb',
      { weightKg: 81.374 },
    ],
    [
      'weightUnit',
      'Goal weight (kg),70\nDate,Weight\n2026-03-16,179.4',
      'lb',
      { weightKg: 81.374 },
    ],
    [
      'weightUnit',
      '2026-03-16,12,11',
      'st',
      { weightKg: 81.193 },
      { weightColumn: '1', heightColumn: 'none' },
    ],
    ['dateOrder', 'Date,kg\n26/01/01,80\n26/02/01,80', 'ymd', { measuredAt: '2026-01-01' }],
    [
      'dateColumn',
      'Timestamp,Date of weigh-in,kg\n3/20/2026 10:00,3/14/2026,80',
      '1',
      { measuredAt: '2026-03-14' },
    ],
    [
      'person',
      'Time,Family Members,kg\n2026-03-16,Ann,60\n2026-03-16,Bob,90',
      'Bob',
      { weightKg: 90 },
    ],
    ['heightUnit', 'Date,kg,Height\n2026-03-16,80,69', 'in', { heightCm: 175.26 }],
    ['dateOrder', 'Date,kg\n02/03/2026,80', 'mdy', { measuredAt: '2026-02-03' }],
    ['dateOrder', 'Date,kg\n13/03/2026,80\n03/14/2026,80', 'mdy', { measuredAt: '2026-03-14' }],
    ['dateOrder', 'Date,kg\n26/03/02,80\n26/03/09,80', 'ymd', { measuredAt: '2026-03-02' }],
    ['weightNotation', 'Date,Weight (st)\n2026-03-16,12.11', 'compound', { weightKg: 81.193 }],
    ['weightNotation', 'Date,Weight (st)\n2026-03-16,12.11', 'decimal', { weightKg: 76.902 }],
    ['heightNotation', 'Date,kg,Height (ft)\n2026-03-16,80,5.10', 'compound', { heightCm: 177.8 }],
    ['weightColumn', 'Date,Ann (kg),Bob (kg)\n2026-03-16,60,90', '2', { weightKg: 90 }],
    ['heightColumn', '2026-03-16,80 kg,178 cm', '2', { heightCm: 178 }, { weightColumn: '1' }],
    ['dateColumn', 'From,Until,kg\n2026-03-16,2026-03-17,80', '1', { measuredAt: '2026-03-17' }],
    ['person', 'Date,User,kg\n2026-03-16,Ann,60\n2026-03-16,Bob,90', 'Bob', { weightKg: 90 }],
  ].map(([option, csvText, answer, expectedRow, earlierAnswers]) => ({
    option,
    csvText,
    answer,
    expectedRow,
    earlierAnswers,
  })),
)(
  'a file that leaves $option open: $csvText',
  ({ option, csvText, answer, expectedRow, earlierAnswers }) => {
    it('asks for that option alone', async () => {
      expect(await parseText(csvText, earlierAnswers)).toMatchObject({
        status: 'ambiguous',
        requiredOptions: [option],
      });
    });

    it(`applies the answer ${answer}`, async () => {
      const { rows } = await parseText(csvText, { ...earlierAnswers, [option]: answer });

      expect(rows[0]).toMatchObject(expectedRow);
    });
  },
);

describe('bad input', () => {
  it.each([
    ['2026-02-30,81,178,', 'invalidDate'],
    ['2027-01-09,81,178,', 'futureDate'],
    [',81,178,', 'missingDate'],
    ['2026-03-09,,178,', 'missingWeight'],
    ['2026-03-09,heavy,178,', 'invalidWeight'],
    ['2026-03-09,21 %,178,', 'invalidWeight'],
    ['2026-03-09,12 st 14 lb,178,', 'invalidWeight'],
    ['2026-03-09,809,178,', 'weightOutOfRange'],
    ['2026-03-09,81,17,', 'heightOutOfRange'],
    ['2026-03-09,81,178,true', 'markedDeleted'],
    ['2026-03-09,81,55,,', 'extraCells'],
    ['2026-03-09,81.45.6,178,', 'invalidWeight'],
    ['2026-03-09,81,55,178,false', 'extraCells'],
  ])('skips %s as %s, under its line number', async (line, reason) => {
    const result = await parseText(
      `date,weight_kg,height_cm,deleted\n2026-03-16,80.6,178,"a\nb"\n\n${line}`,
    );

    expect(result).toMatchObject({
      rows: [EXPECTED_ROW],
      skippedRows: [{ lineNumber: 5, reason }],
    });
  });

  it.each([
    [
      'otherMetric',
      'Day,Metric,Unit,Amount\n2026-03-16,Weight (Scale),kg,80.6\n2026-03-16,Lean Body Mass,kg,63',
    ],
    ['otherTable', 'Date,kg\n2026-03-16,80.6\nDate,Calories In\n2026-03-17,350'],
  ])('never takes a row of %s for a weight', async (reason, csvText) => {
    expect(await parseText(csvText)).toMatchObject({
      rows: [EXPECTED_ROW],
      skippedRows: [{ reason }],
    });
  });

  it.each([
    ['noRows', 'date,weight_kg\n'],
    ['noDates', 'Dear diary\nnothing here'],
    ['noWeights', 'Date,Fat mass (kg),Steps\n2026-03-16,17,300'],
    ['noValidRows', 'date,weight_kg\n2026-03-16,900'],
    ['notUtf8Text', 'd\0a\0t\0e\0'],
    ['unclosedQuote', 'date,kg,note\n2026-03-16,80,"open\n2026-03-17,81,'],
    ['tooManyRows', `date,kg\n${'2026-03-16,80\n'.repeat(50_001)}`],
    ['fileTooLarge', 'x'.repeat(10_000_001)],
  ])('rejects a file with %s', async (reason, csvText) => {
    expect(await parseText(csvText)).toMatchObject({ status: 'rejected', reason });
  });

  it('keeps the question open to change after an answer that fits no row', async () => {
    const result = await parseText('Date,Weight\n2026-03-16,180', { weightUnit: 'st' });

    expect(result).toMatchObject({
      status: 'parsed',
      rows: [],
      questions: [{ option: 'weightUnit' }],
    });
  });

  it('never throws or yields an invalid entry for arbitrary text', async () => {
    const cellArbitrary = fc.oneof(
      fc.constantFrom(
        'date',
        'weight',
        'st',
        'height_cm',
        'unit',
        '"',
        '',
        '2026-03-16',
        '31/02/26',
        '9999-12-31T23:59Z',
        '99999',
        '7:00 PM',
        '12 st 3',
        `5'9"`,
        '1e999',
      ),
      fc.constantFrom('2026-03-16', '80.6', '178'),
      fc.double().map(String),
      fc.string({ unit: 'binary' }),
    );
    const textArbitrary = fc
      .tuple(
        fc.constantFrom('', 'date,weight_kg,height_cm\n'),
        fc.array(fc.array(cellArbitrary, { maxLength: 3 })),
      )
      .map(([header, rows]) => header + rows.map((cells) => cells.join(',')).join('\n'));
    const isValidRow = ({ measuredAt, weightKg, heightCm = 170 }) =>
      isCalendarDate(measuredAt) &&
      measuredAt <= CURRENT_DATE &&
      weightKg >= 2 &&
      weightKg <= 400 &&
      heightCm >= 50 &&
      heightCm <= 250;

    const property = fc.asyncProperty(textArbitrary, async (csvText) => {
      const { rows = [] } = await parseText(csvText, {
        weightUnit: 'lb',
        heightUnit: 'cm',
        dateOrder: 'dmy',
      });

      expect(rows.filter((row) => !isValidRow(row))).toEqual([]);
    });
    await fc.assert(property, { ...SEEDED_RUNS, numRuns: 1000 });
  });
});
