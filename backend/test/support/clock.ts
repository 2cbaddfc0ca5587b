/** Keeps ticking from wherever it is set. */
export function createMovableClock(start?: string | Date) {
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    set(instant: string | Date) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance({ days = 0, hours = 0, minutes = 0 }) {
      offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
  };
  if (start) clock.set(start);
  return clock;
}

export type MovableClock = ReturnType<typeof createMovableClock>;
