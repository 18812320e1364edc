export const GAME_MODES = ['classic', 'highValue'] as const;
export type GameMode = (typeof GAME_MODES)[number];

export const PRESETS: Record<GameMode, readonly number[]> = {
  classic: [1, 5, 10, 50, 100, 200, 500],
  highValue: [1_000, 5_000, 10_000, 50_000, 100_000, 200_000, 500_000],
};

export const DEFAULT_STARTING_MONEY = 15_000;
