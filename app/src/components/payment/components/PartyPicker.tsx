import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  editDraft,
  useDraftStore,
  type Purse,
} from '../../../stores/draftStore';
import { useGame, type Seat } from '../../../stores/roomStore';
import { space } from '../../../theme';
import { AppText, Avatar, Chip, Grid } from '../../ui';

interface PartyChipProps {
  label: string;
  seat?: Seat;
  checked: boolean;
  onPress: () => void;
}

function PartyChip({
  label,
  seat,
  checked,
  onPress,
}: PartyChipProps): ReactElement {
  const isLong = label.length > 7;
  return (
    <Chip
      aria-label={label}
      checked={checked}
      onPress={onPress}
      style={styles.chip}
    >
      <Avatar seat={seat} ticked={checked} size={isLong ? 18 : undefined} />
      <AppText
        size={isLong ? 'caption' : 'small'}
        weight={isLong ? 'regular' : 'semibold'}
        numberOfLines={2}
        style={styles.name}
      >
        {label}
      </AppText>
    </Chip>
  );
}

function togglePlayer(id: string): void {
  editDraft(({ playerIds }) => ({
    toBank: false,
    playerIds: playerIds.includes(id)
      ? playerIds.filter((other) => other !== id)
      : [...playerIds, id],
  }));
}

function toggleBank(): void {
  editDraft(({ toBank }) => ({ toBank: !toBank, playerIds: [] }));
}

interface PartyPickerProps {
  purse: Purse;
}

export function PartyPicker({ purse }: PartyPickerProps): ReactElement {
  const { t } = useTranslation();
  const seats = useGame((game) => game.seats);
  const chosenIds = useDraftStore(({ playerIds }) => playerIds);
  const toBank = useDraftStore((draft) => draft.toBank);
  const others = seats.filter(({ isMe }) => !isMe);
  const otherIds = others.map(({ id }) => id);
  const hasEveryone = otherIds.every((id) => chosenIds.includes(id));

  // The host's own chip is no part of "Everyone", and stays as it is.
  const toggleEveryone = (): void =>
    editDraft(({ playerIds }) => ({
      toBank: false,
      playerIds: [
        ...playerIds.filter((id) => !otherIds.includes(id)),
        ...(hasEveryone ? [] : otherIds),
      ],
    }));

  return (
    <Grid columns={3} gap={space.tight} tallestRow={72}>
      {(purse === 'own' ? others : seats).map((seat) => (
        <PartyChip
          key={seat.id}
          label={seat.name}
          seat={seat}
          checked={chosenIds.includes(seat.id)}
          onPress={() => togglePlayer(seat.id)}
        />
      ))}
      {purse === 'own' && (
        <PartyChip
          label={t('common.bank')}
          checked={toBank}
          onPress={toggleBank}
        />
      )}
      {others.length > 1 && (
        <Chip
          aria-label={t('payment.everyone')}
          label={`${hasEveryone ? '✓ ' : ''}${t('payment.everyone')}`}
          checked={hasEveryone}
          onPress={toggleEveryone}
        />
      )}
    </Grid>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  name: { flexShrink: 1 },
});
