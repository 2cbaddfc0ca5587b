import { anchorDayOf, catchUpDay, stepDay } from '../dates/recurrence';
import { passTurn, turnOn, type AwaySpan, type Seating } from './rotation';

export const FREQUENCIES = ['daily', 'weekly', 'biweekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Schedule {
  frequency: Frequency;
  startDate: string;
  anchorDay: number;
  nextDue: string;
}

export type Wheel = Seating & Schedule;

export interface PlannedTurn {
  dueDate: string;
  assigneeId: string | null;
}

export function startSchedule(frequency: Frequency, startDate: string): Schedule {
  return { frequency, startDate, anchorDay: anchorDayOf(startDate), nextDue: startDate };
}

/** A new start date begins the series again. A new frequency counts on from the current turn. */
export function reschedule(schedule: Schedule, frequency: Frequency, startDate: string): Schedule {
  if (startDate !== schedule.startDate) return startSchedule(frequency, startDate);
  const { nextDue } = schedule;
  const anchorDay = frequency === schedule.frequency ? schedule.anchorDay : anchorDayOf(nextDue);
  return { frequency, startDate, anchorDay, nextDue };
}

/** One step on from the due date, however early or late the work was done. */
export function completeTurn<W extends Wheel>(wheel: W, away: readonly AwaySpan[]): W {
  return {
    ...wheel,
    ...passTurn(wheel, turnOn(wheel, wheel.nextDue, away)),
    nextDue: stepDay(wheel.nextDue, wheel.frequency, wheel.anchorDay),
  };
}

/** Drops the dates that have gone by and keeps the assignee. */
export function catchUp<W extends Wheel>(wheel: W, away: readonly AwaySpan[], today: string): W {
  if (wheel.nextDue >= today) return wheel;
  return {
    ...wheel,
    currentIndex: turnOn(wheel, wheel.nextDue, away).currentIndex,
    nextDue: catchUpDay(wheel.nextDue, wheel.frequency, wheel.anchorDay, today),
  };
}

/** The current turn and those after it, if nothing changes. */
export function planTurns(wheel: Wheel, away: readonly AwaySpan[], count: number): PlannedTurn[] {
  const turns: PlannedTurn[] = [];
  for (let at = wheel; turns.length < count; at = completeTurn(at, away)) {
    turns.push({ dueDate: at.nextDue, assigneeId: turnOn(at, at.nextDue, away).assigneeId });
  }
  return turns;
}
