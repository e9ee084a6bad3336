import { getFreeHistoryStartDate, isEntitlementActive } from './entitlement';

const CURRENT_TIME = new Date('2027-01-08T12:00:00Z');
const ACTIVE = {
  active: true,
  productId: 'stonecrop_plus_yearly',
  expiresAt: null,
  checkedAt: '2027-01-06T12:00:00Z',
};

it.each([
  ['2027-01-01T12:00:00.000Z', true],
  ['2027-01-01T11:59:59.999Z', false],
  ['2027-01-09T12:00:00.000Z', true],
  ['2027-01-09T12:00:00.001Z', false],
  ['unparsable', false],
])('reports whether a cache checked at %s counts', (checkedAt, expected) => {
  expect(isEntitlementActive({ ...ACTIVE, checkedAt }, CURRENT_TIME)).toBe(expected);
});

it('stays active after a renewal date that passed offline', () => {
  expect(isEntitlementActive({ ...ACTIVE, expiresAt: '2027-01-07T00:00:00Z' }, CURRENT_TIME)).toBe(
    true,
  );
});

it('is inactive if the store reported no subscription', () => {
  expect(isEntitlementActive({ ...ACTIVE, active: false }, CURRENT_TIME)).toBe(false);
});

it('starts the free window 29 days before today', () => {
  expect(getFreeHistoryStartDate('2027-01-08')).toBe('2026-12-10');
});
