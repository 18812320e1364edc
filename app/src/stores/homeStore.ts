import { create } from 'zustand';

/** Why the device is back on Home without its room. */
export type HomeNote = 'removed' | 'gone' | 'expired' | 'unreadable';

interface HomeState {
  signIn: 'pending' | 'done' | 'failed';
  note: HomeNote | null;
}

export const useHomeStore = create<HomeState>(() => ({
  signIn: 'pending',
  note: null,
}));
