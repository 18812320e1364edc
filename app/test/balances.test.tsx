import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { BalancesTab } from '../src/components/balances';
import * as recentChange from '../src/components/balances/hooks/useRecentChange';
import { storeRoomData } from '../src/stores/roomStore';

const IDS = ['aki', 'ben', 'cy', 'dee'];

const receive = (balances) =>
  storeRoomData(
    {
      room: { hostId: 'aki', playerIds: [...IDS] },
      players: IDS.map((id, seat) => ({
        id,
        name: id,
        isHost: seat === 0,
        balance: balances[seat],
      })),
      entries: [],
    },
    'aki'
  );

test('a payment renders again only the cards that it changed', () => {
  jest.useFakeTimers();
  // Every render of a card passes its balance through this hook.
  const renders = jest.spyOn(recentChange, 'useRecentChange');
  receive([100, 200, 300, 400]);
  render(<BalancesTab />, { wrapper: NavigationContainer });
  expect(renders.mock.calls.flat()).toEqual([100, 200, 300, 400]);

  renders.mockClear();
  act(() => receive([100, 195, 305, 400]));
  expect(renders.mock.calls.flat()).toEqual([195, 305]);
});
