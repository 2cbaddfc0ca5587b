import { useEffect, useState } from 'react';

/** True once a wait has gone on for this long, and until it ends. */
export function useHasLasted(waiting: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [waiting, ms]);
  return lasted;
}
