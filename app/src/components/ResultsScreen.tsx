import { rankPlayers } from '@board-game-money/ledger';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame } from '../stores/roomStore';
import { leaveRoom } from '../stores/sessionStore';
import { ScreenFrame, ScrollBody } from './frame';
import { StandingRow } from './results';
import { Banner, Button } from './ui';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { room, players } = useGame((game) => game);

  // Every way back leaves the room: the button, the arrow, a swipe, or Android's own.
  useEffect(
    () => navigation.addListener('beforeRemove', () => leaveRoom(null)),
    [navigation]
  );

  return (
    <ScreenFrame
      title={t('results.title')}
      footer={
        <Button
          color="accent"
          label={t('results.home')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScrollBody>
        {room.expired && <Banner text={t('results.expired')} />}
        {rankPlayers(players, room.startingMoney).map((standing) => (
          <StandingRow key={standing.id} standing={standing} />
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}
