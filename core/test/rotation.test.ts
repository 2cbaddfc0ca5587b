import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { orderChores } from '../src/chores/order';
import {
  handTurnTo,
  isAway,
  reseat,
  returnTurn,
  turnOn,
  withMergedMember,
  withNewcomer,
  withoutMember,
  type AwaySpan,
  type Seating,
} from '../src/chores/rotation';
import {
  catchUp,
  completeTurn,
  planTurns,
  reschedule,
  startSchedule,
  type Wheel,
} from '../src/chores/schedule';
import { shiftDay } from '../src/dates/days';

const START = '2027-03-01';

function wheelOf(rotation: string, changes: Partial<Wheel> = {}): Wheel {
  return {
    rotation: [...rotation],
    skipped: [],
    currentIndex: 0,
    handedToId: null,
    ...startSchedule('weekly', START),
    ...changes,
  };
}

const turns = (seating: Seating, count: number, away: AwaySpan[] = []) =>
  planTurns({ ...wheelOf(''), ...seating }, away, count)
    .map((turn) => turn.assigneeId ?? '-')
    .join('');

describe('the wheel', () => {
  it('passes over a skipped member', () => {
    expect(turns(wheelOf('ABC', { skipped: ['B'] }), 3)).toBe('ACA');
  });

  it('is unassigned with everyone skipped, or nobody on it', () => {
    expect(turns(wheelOf('ABC', { skipped: [...'ABC'] }), 2)).toBe('--');
    expect(turns(wheelOf(''), 2)).toBe('--');
  });

  it('goes to C when B leaves on B’s turn, and stays with B when A leaves', () => {
    const wheel = wheelOf('ABC', { currentIndex: 1 });
    expect(turns(withoutMember(wheel, 'B'), 3)).toBe('CAC');
    expect(turns(withoutMember(wheel, 'A'), 3)).toBe('BCB');
  });

  it('seats a newcomer last, only if it held every member', () => {
    expect(withNewcomer(wheelOf('BA'), 'C', ['A', 'B']).rotation).toEqual([...'BAC']);
    expect(withNewcomer(wheelOf('A'), 'C', ['A', 'B']).rotation).toEqual(['A']);
  });

  it('passes over a member only for turns due while they are away', () => {
    const away = [{ userId: 'B', firstDay: '2027-03-08', lastDay: '2027-03-10' }];
    expect(turns(wheelOf('ABC'), 5, away)).toBe('ACABC');
  });

  it('costs nobody their place when the whole house is away', () => {
    const away = [...'AB'].map((userId) => ({ userId, firstDay: START, lastDay: START }));
    expect(turns(wheelOf('AB'), 3, away)).toBe('-AB');
  });

  it('gives two places that are merged one seat, and keeps the turn', () => {
    expect(turns(withMergedMember(wheelOf('AXBC', { currentIndex: 3 }), 'X', 'C'), 3)).toBe('CBA');
    expect(turns(withMergedMember(wheelOf('AX', { currentIndex: 1 }), 'X', 'C'), 2)).toBe('CA');
    expect(turns(withMergedMember(wheelOf('AC'), 'X', 'C'), 2)).toBe('AC');
  });
});

describe('a hand-over', () => {
  const wheel = wheelOf('ABC');
  const handed = handTurnTo(wheel, turnOn(wheel, START, []), 'C');

  it('moves one turn and keeps the order', () => {
    expect(turns(handed, 4)).toBe('CBCA');
  });

  it('spares nobody else when the giver then goes away', () => {
    expect(turns(handed, 3, [{ userId: 'A', firstDay: START, lastDay: START }])).toBe('CBC');
  });

  it('goes back when the receiver is away or moves out', () => {
    expect(turns(handed, 1, [{ userId: 'C', firstDay: START, lastDay: START }])).toBe('A');
    expect(turns(withoutMember(handed, 'C'), 2)).toBe('AB');
  });
});

describe('the schedule', () => {
  it('steps from 1 to 8 March when done on the 23rd, and catches up to the 29th', () => {
    const done = completeTurn(wheelOf('AB'), []);
    expect(done).toMatchObject({ nextDue: '2027-03-08', currentIndex: 1 });
    expect(catchUp(done, [], '2027-03-23')).toMatchObject({
      nextDue: '2027-03-29',
      currentIndex: 1,
    });
  });

  it('counts a new frequency from the current turn', () => {
    const weekly = completeTurn(wheelOf('AB'), []);
    const monthly = { ...weekly, ...reschedule(weekly, 'monthly', START) };
    expect(planTurns(monthly, [], 2).map((turn) => turn.dueDate)).toEqual([
      '2027-03-08',
      '2027-04-08',
    ]);
  });
});

describe('on any wheel', () => {
  const seeded = { seed: 4, numRuns: 300 };
  const people = [...'ABCDEFGHIJKL'];
  const anyone = fc.constantFrom(...people);
  const anyWheel = fc
    .shuffledSubarray(people, { minLength: 1 })
    .chain((rotation) =>
      fc
        .record({ skipped: fc.subarray(rotation), currentIndex: fc.nat(rotation.length - 1) })
        .map((changes) => wheelOf(rotation.join(''), changes)),
    );
  const anyAway = fc.array(
    fc
      .tuple(anyone, fc.integer({ min: -20, max: 40 }), fc.nat(30))
      .map(([userId, from, length]) => ({
        userId,
        firstDay: shiftDay(START, from),
        lastDay: shiftDay(START, from + length),
      })),
  );

  it('one round gives each member who is not skipped exactly one turn', () => {
    const law = fc.property(anyWheel, (wheel) => {
      const taking = wheel.rotation.filter((userId) => !wheel.skipped.includes(userId));
      expect([...turns(wheel, taking.length)].sort()).toEqual(taking.sort());
    });
    fc.assert(law, seeded);
  });

  it('a turn goes to someone who is free, whenever anyone is', () => {
    const law = fc.property(anyWheel, anyAway, (wheel, away) => {
      for (const { assigneeId, dueDate } of planTurns(wheel, away, 8)) {
        const free = wheel.rotation.filter(
          (id) => !wheel.skipped.includes(id) && !isAway(id, dueDate, away),
        );
        expect(free.length > 0 ? free : [null]).toContain(assigneeId);
      }
    });
    fc.assert(law, seeded);
  });

  it('undo restores every coming turn', () => {
    const law = fc.property(anyWheel, anyAway, fc.option(anyone), (start, away, receiver) => {
      const wheel = receiver
        ? { ...start, ...handTurnTo(start, turnOn(start, START, away), receiver) }
        : start;
      const { currentIndex, assigneeId } = turnOn(wheel, START, away);
      const undone = returnTurn(
        completeTurn(wheel, away),
        wheel.rotation[currentIndex] ?? null,
        assigneeId,
      );
      expect(turns(undone, 6, away)).toBe(turns(wheel, 6, away));
    });
    fc.assert(law, seeded);
  });

  it('the turn stays with its member through a reorder, a join, or another’s leaving', () => {
    const law = fc.property(anyWheel, anyone, (wheel, leaver) => {
      const assignee = turns(wheel, 1);
      expect(turns(reseat(wheel, [...wheel.rotation].reverse(), wheel.skipped), 1)).toBe(assignee);
      expect(turns(withNewcomer(wheel, 'Z', wheel.rotation), 1)).toBe(
        assignee === '-' ? 'Z' : assignee,
      );
      if (leaver !== assignee) expect(turns(withoutMember(wheel, leaver), 1)).toBe(assignee);
    });
    fc.assert(law, seeded);
  });
});

it('lists your turns first, then overdue ones, and paused ones last', () => {
  const chores = [
    { name: 'paused', active: false, assigneeId: 'A', nextDue: '2027-02-01' },
    { name: 'coming', active: true, assigneeId: 'B', nextDue: START },
    { name: 'overdue', active: true, assigneeId: 'B', nextDue: '2027-02-27' },
    { name: 'yours', active: true, assigneeId: 'A', nextDue: '2027-03-09' },
  ];
  expect(orderChores(chores, 'A', START)).toEqual([...chores].reverse());
});
