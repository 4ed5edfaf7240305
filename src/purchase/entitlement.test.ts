import { memoryStorage, saverOn } from '../storage/testing/memoryStorage';
import { EntitlementStore } from './entitlement';

const openOn = (disk) => new EntitlementStore(saverOn(disk));
const holding = (data) =>
  openOn(memoryStorage({ entitlement: JSON.stringify({ version: 1, data }) }));

test('a purchase is stored with the time at which it was verified', () => {
  const disk = memoryStorage();
  openOn(disk).grant({ purchaseRef: 'p1' });
  expect(JSON.parse(disk.values.get('entitlement'))).toMatchObject({
    version: 1,
    data: {
      unlocked: true,
      purchaseRef: 'p1',
      verifiedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      recoveryCode: null,
    },
  });
});

test('a purchase in one tab unlocks the others', () => {
  const disk = memoryStorage();
  const other = openOn(disk);
  openOn(disk).grant({ purchaseRef: 'p1', recoveryCode: 'CODE' });
  expect(other).toMatchObject({ unlocked: true, recoveryCode: 'CODE' });
});

test("a new purchase does not inherit the last one's code", () => {
  const entitlement = openOn(memoryStorage());
  entitlement.grant({ purchaseRef: 'p1', recoveryCode: 'CODE' });
  entitlement.grant({ purchaseRef: 'p2' });
  expect(entitlement.recoveryCode).toBeNull();
});

test('damage to one field leaves the others', () => {
  const data = { unlocked: true, purchaseRef: 'p1', verifiedAt: 'yesterday', recoveryCode: 7 };
  expect(holding(data)).toMatchObject({ unlocked: true, purchaseRef: 'p1', recoveryCode: null });
});

test.each([null, 'true', [], { unlocked: 'true' }, { unlocked: 1 }])(
  '%j unlocks nothing',
  (data) => {
    expect(holding(data).unlocked).toBe(false);
  },
);
