import type { Entry } from '@board-game-money/ledger';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../stores/roomStore';
import { space } from '../../../theme';
import { AppText, Spinner } from '../../ui';
import { useFollowTop } from '../hooks/useFollowTop';
import { useHistory } from '../hooks/useHistory';
import { HistoryRow } from './HistoryRow';

const renderEntry: ListRenderItem<Entry> = ({ item }) => (
  <HistoryRow entry={item} />
);
const keyOf = ({ id }: Entry): string => id;

interface HistoryListProps {
  involving: string | null;
}

export function HistoryList({ involving }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, hasOlder, loadOlder } = useHistory(involving);
  const followTop = useFollowTop(entries[0]);
  const isOffline = useIsOffline();
  const note = (text: string): ReactElement => (
    <AppText color="muted" centered style={styles.note}>
      {text}
    </AppText>
  );

  if (entries.length === 0 && !hasOlder)
    return note(t(involving ? 'history.emptyMine' : 'history.emptyAll'));
  const waiting = isOffline ? (
    note(t('history.olderOffline'))
  ) : (
    <Spinner label={t('history.loading')} />
  );
  return (
    <FlashList
      {...followTop}
      testID="history"
      tabIndex={0}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      onEndReached={loadOlder}

      ListFooterComponent={hasOlder ? waiting : null}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: space.gutter },
});
