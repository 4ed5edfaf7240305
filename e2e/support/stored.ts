export const many = (count, type) => Array(count).fill(type);

export const tableWith = (...types) => ({
  dice: types.map((type, index) => ({ id: `die-${index}`, type, addedAt: index })),
});

/** Rolls of one d100, newest first, whose totals count up from 1. */
export const historyOf = (count) => ({
  rolls: Array.from({ length: count }, (_, index) => {
    const value = index + 1;
    return {
      id: `roll-${value}`,
      createdAt: new Date(Date.UTC(2025, 6, 1, 20, 30) - index * 60_000).toISOString(),
      trigger: 'tap',
      results: [{ type: 'd100', value, tens: value - (value % 10), units: value % 10 }],
      total: value,
      skinId: 'classic',
    };
  }),
});

/** `{Fireball: ['d6', …]}` as stored sets. */
export const setsOf = (named) => ({
  saved: Object.entries(named).map(([name, dice]) => ({ id: name, name, dice })),
  recent: [],
});
