import { applyOwnership, FREE_ENTITLEMENT } from './entitlement';

const PURCHASED_AT = '2026-03-01T10:00:00.000Z';
const OWNED = { status: 'owned', purchasedAt: PURCHASED_AT };
const ABSENT = { status: 'absent' };

function createDate(elapsedHours) {
  return new Date(Date.parse('2026-06-01T00:00:00.000Z') + elapsedHours * 3_600_000);
}

const PRO_ENTITLEMENT = applyOwnership(FREE_ENTITLEMENT, OWNED, createDate(-48));

test('an owned purchase grants Pro and records both dates', () => {
  expect(applyOwnership(FREE_ENTITLEMENT, OWNED, createDate(0))).toEqual({
    pro: true,
    purchasedAt: PURCHASED_AT,
    lastVerifiedAt: '2026-06-01T00:00:00.000Z',
    absentSince: null,
  });
});

test.each(['pending', 'revoked', 'absent', 'unknown'])('a %s report grants nothing', (status) => {
  expect(applyOwnership(FREE_ENTITLEMENT, { status }, createDate(0)).pro).toBe(false);
});

test.each(['pending', 'absent', 'unknown'])('one %s report keeps Pro', (status) => {
  expect(applyOwnership(PRO_ENTITLEMENT, { status }, createDate(10_000)).pro).toBe(true);
});

test('a refund removes Pro', () => {
  expect(applyOwnership(PRO_ENTITLEMENT, { status: 'revoked' }, createDate(0)).pro).toBe(false);
});

describe('after a first absent report', () => {
  const entitlement = applyOwnership(PRO_ENTITLEMENT, ABSENT, createDate(0));

  test('a second one within 24 hours keeps Pro', () => {
    expect(applyOwnership(entitlement, ABSENT, createDate(23.9))).toEqual(entitlement);
  });

  test('a second one after 24 hours removes Pro', () => {
    expect(applyOwnership(entitlement, ABSENT, createDate(24)).pro).toBe(false);
  });

  test('an offline report after 24 hours keeps Pro', () => {
    expect(applyOwnership(entitlement, { status: 'unknown' }, createDate(48)).pro).toBe(true);
  });

  test('an owned report restarts the 24 hours', () => {
    const confirmedEntitlement = applyOwnership(entitlement, OWNED, createDate(1));

    expect(applyOwnership(confirmedEntitlement, ABSENT, createDate(48)).pro).toBe(true);
  });
});
