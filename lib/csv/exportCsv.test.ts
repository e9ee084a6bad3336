import { ADULT, createMeasurement } from '@/test/support/testData';

import { createAllProfilesCsv, createProfileCsv } from './exportCsv';

const ENTRIES = [createMeasurement('2026-03-02', 81.374, 175.26)];

it('writes exactly three columns for one profile', () => {
  expect(createProfileCsv(ENTRIES)).toBe('date,weight_kg,height_cm\r\n2026-03-02,81.374,175.26');
});

it.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['@home', "'@home"],
  ['007', "'007"],
  ['Lee, "Jo"', '"Lee, ""Jo"""'],
  ['花子', '花子'],
])('writes the name %s as the text cell %s', (name, expectedCell) => {
  expect(createAllProfilesCsv([{ profile: { ...ADULT, name }, entries: ENTRIES }])).toBe(
    `\uFEFFdate,weight_kg,height_cm,profile,kind,sex,birth_date\r\n2026-03-02,81.374,175.26,${expectedCell},adult,female,1989-03-14`,
  );
});
