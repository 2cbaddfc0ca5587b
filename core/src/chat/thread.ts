import type { Message } from '../contracts/messages';

/** Past this many missed messages, a reader starts again from the latest and pages back. */
export const MAX_GAP = 500;

/** Oldest first, one per `seq`. A deletion wins, whichever copy came last. */
export function mergeMessages(known: readonly Message[], arrived: readonly Message[]): Message[] {
  const bySeq = new Map(known.map((message) => [message.seq, message]));
  for (const message of arrived) {
    if (message.deleted || !bySeq.has(message.seq)) bySeq.set(message.seq, message);
  }
  const thread = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const restart = seqAfterGap(thread, MAX_GAP + 1);
  return restart === undefined ? thread : thread.filter(({ seq }) => seq >= restart);
}

/** The `seq` that follows the latest run of missing messages, if there is one. */
export function seqAfterGap(thread: readonly Message[], atLeast = 1): number | undefined {
  return thread.filter(({ seq }, index) => seq - (thread[index - 1]?.seq ?? seq) > atLeast).at(-1)
    ?.seq;
}
