import { useEffect, useState } from 'react';

const SHOWN_FOR_MS = 3_000;

/** How far a balance has moved since it last stood still. */
export function useRecentChange(balance: number): number {
  const [settled, setSettled] = useState(balance);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(balance), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [balance]);
  return balance - settled;
}
