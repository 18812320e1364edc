import { PRESETS, type GameMode } from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { space } from '../../../theme';
import { Grid } from '../../ui';
import { Banknote } from './Banknote';

interface PresetPreviewProps {
  mode: GameMode;
}

export function PresetPreview({ mode }: PresetPreviewProps): ReactElement {
  return (
    <Grid columns={4} gap={space.tight / 2}>
      {PRESETS[mode].map((value, rank) => (
        <Banknote key={value} value={value} rank={rank} small />
      ))}
    </Grid>
  );
}
