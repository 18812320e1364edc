import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BankOperationScreen } from '../components/BankOperationScreen';
import { CreateGameScreen } from '../components/CreateGameScreen';
import { HomeScreen } from '../components/HomeScreen';
import { JoinScreen } from '../components/JoinScreen';
import { RoomScreen } from '../components/RoomScreen';
import { TransferScreen } from '../components/TransferScreen';
import { useRoomStore } from '../stores/roomStore';
import { colors } from '../theme';
import { navigationRef, type Routes } from './routes';
import { useRoomNavigation } from './useRoomNavigation';

const Stack = createNativeStackNavigator<Routes>();
const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

export function AppNavigator(): ReactElement {
  const isPlaying = useRoomStore(({ game }) => game?.room.status === 'active');
  useRoomNavigation();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="CreateGame" component={CreateGameScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Room" component={RoomScreen} />
        {isPlaying && (
          // No slide: a payment is three taps, and none of them should wait.
          <Stack.Group screenOptions={{ animation: 'none' }}>
            <Stack.Screen name="Transfer" component={TransferScreen} />
            <Stack.Screen
              name="BankOperation"
              component={BankOperationScreen}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
