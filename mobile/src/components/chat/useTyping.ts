import { useEffect, useRef, useState } from 'react';
import { emitVolatile, onSocketEvent } from '../../api/socket';

const SIGNAL_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** The housemates who are writing a message now. */
export function useTypists(houseId: string): string[] {
  const [typists, setTypists] = useState<string[]>([]);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    const mark = (userId: string, isTyping: boolean): void => {
      clearTimeout(timers.get(userId));
      if (isTyping)
        timers.set(
          userId,
          setTimeout(() => mark(userId, false), SHOWN_FOR_MS),
        );
      else timers.delete(userId);
      setTypists([...timers.keys()]);
    };
    const stops = [
      onSocketEvent('message:typing', (event) => mark(event.userId, event.houseId === houseId)),
      onSocketEvent('message:new', ({ senderId }) => mark(senderId, false)),
    ];
    return () => {
      stops.forEach((stop) => stop());
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [houseId]);

  return typists;
}

/** Answers with a function to call on each keystroke. */
export function useTypingSignal(houseId: string): () => void {
  const lastSentAt = useRef(0);
  return () => {
    if (Date.now() - lastSentAt.current < SIGNAL_EVERY_MS) return;
    lastSentAt.current = Date.now();
    emitVolatile('message:typing', { houseId });
  };
}
