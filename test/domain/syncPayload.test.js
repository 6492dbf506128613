import fc from 'fast-check';

import { createStandalonePlan } from '../../src/domain/plans';
import { compareVersions, decodePayload, encodePayload } from '../../src/domain/syncPayload';

const PLAN = createStandalonePlan('plan1', '2027-03-09', {
  activityId: 'activity1',
  startMin: 540,
  endMin: 600,
  note: '',
  notify: false,
});

const versionArbitrary = fc
  .record({
    updatedAt: fc.nat(2),
    deleted: fc.boolean(),
    note: fc.string({ unit: 'grapheme', maxLength: 2 }),
  })
  .map((fields) => ({ ...PLAN, ...fields }));

describe('payload', () => {
  it('has a fixed format, which installed versions of the app read', () => {
    expect(encodePayload(PLAN)).toBe(
      '{"version":1,"record":{"activityId":"activity1","date":"2027-03-09","deleted":false,"endMin":600,"id":"plan1",' +
        '"isException":false,"note":"","notify":false,"seriesId":null,"startMin":540,"type":"plan","updatedAt":0}}',
    );
  });

  it('decodes to the record that was encoded', () => {
    fc.assert(
      fc.property(versionArbitrary, (record) => {
        expect(decodePayload(encodePayload(record))).toEqual({ ok: true, value: record });
      }),
    );
  });

  it('is reported as a newer format whatever its other fields', () => {
    expect(decodePayload('{"version":2,"data":[]}')).toEqual({ ok: false, error: 'newerFormat' });
  });

  it.each(['', 'null', '[]', '{"version":1}', '{"version":"1","record":{}}'])(
    'rejects %j as invalid',
    (payload) => {
      expect(decodePayload(payload)).toEqual({ ok: false, error: 'invalid' });
    },
  );
});

describe('compareVersions', () => {
  it.each([
    ['updatedAt before deleted', { updatedAt: 2 }, { updatedAt: 1, deleted: true }],
    ['deleted before content', { deleted: true, activityId: 'a' }, { activityId: 'b' }],
    ['content by code unit', { note: 'a' }, { note: 'B' }],
  ])('orders by %s', (_, greaterFields, lesserFields) => {
    expect(compareVersions({ ...PLAN, ...greaterFields }, { ...PLAN, ...lesserFields })).toBeGreaterThan(0);
  });

  it('selects the same version in any order of arrival', () => {
    const getGreatest = (versions) =>
      versions.reduce((kept, next) => (compareVersions(next, kept) > 0 ? next : kept));
    fc.assert(
      fc.property(fc.array(versionArbitrary, { minLength: 1 }), (versions) => {
        expect(getGreatest([...versions].reverse())).toEqual(getGreatest(versions));
      }),
    );
  });
});
