import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_GAP, mergeMessages, seqAfterGap } from '../src/chat/thread';
import type { Message } from '../src/contracts/messages';

const message = (seq: number, deleted = false) => ({ seq, deleted }) as Message;
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => message(from + index));

test('filling each gap a page at a time restores whatever was lost, repeated or reordered', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 }), (heard) => {
      let thread = heard.reduce<Message[]>(
        (known, seq) => mergeMessages(known, [message(seq)]),
        [],
      );
      for (let before = seqAfterGap(thread); before; before = seqAfterGap(thread)) {
        thread = mergeMessages(thread, range(1, before - 1).slice(-50));
      }
      expect(thread[0].seq).toBeLessThanOrEqual(Math.min(...heard));
      expect(thread).toEqual(range(thread[0].seq, Math.max(...heard)));
    }),
    { seed: 11 },
  );
});

test('a stale page does not bring a deleted message back', () => {
  expect(mergeMessages([message(1, true)], [message(1)])).toEqual([message(1, true)]);
  expect(mergeMessages([message(1)], [message(1, true)])).toEqual([message(1, true)]);
});

test('a gap too long to fill drops what lies before it', () => {
  expect(mergeMessages([message(1)], [message(MAX_GAP + 2)])).toHaveLength(2);
  expect(mergeMessages([message(1)], [message(MAX_GAP + 3)])).toEqual([message(MAX_GAP + 3)]);
});
