import type { Entry } from '@board-game-money/ledger';
import { useEffect, useState } from 'react';
import { loadFirestore } from '../../../services/loadFirestore';
import { useGame, useIsLive } from '../../../stores/roomStore';
import {
  EMPTY_WINDOW,
  withNewestPage,
  withOlderPage,
} from '../utils/historyWindow';

/** A shorter list cannot be scrolled, and so would never ask for more. */
const SCREENFUL = 10;

interface History {
  entries: Entry[];
  hasOlder: boolean;
  loadOlder: () => void;
}

/** `involving` must not change while the component is mounted. */
export function useHistory(involving: string | null): History {
  const roomId = useGame(({ room }) => room.id);
  const newestPage = useGame(({ entries }) => entries);
  const isLive = useIsLive();
  const [stored, setStored] = useState(EMPTY_WINDOW);
  const [askedBefore, setAskedBefore] = useState(0);

  const current = withNewestPage(stored, newestPage, involving);
  if (current !== stored) setStored(current);

  const { entries, oldestSeq } = current;
  const hasOlder = oldestSeq > 1;
  const shouldLoad =
    isLive &&
    hasOlder &&
    (askedBefore === oldestSeq || entries.length < SCREENFUL);

  useEffect(() => {
    if (!shouldLoad) return;
    loadFirestore()
      .then(({ loadOlderEntries }) =>
        loadOlderEntries(roomId, oldestSeq, involving)
      )
      .then((page) =>
        setStored((window) => withOlderPage(window, oldestSeq, page))
      )
      // A lost link shows as the banner, and this runs again when it is back.
      .catch(() => undefined);
  }, [shouldLoad, roomId, oldestSeq, involving]);

  return { entries, hasOlder, loadOlder: () => setAskedBefore(oldestSeq) };
}
