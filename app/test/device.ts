import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const appListeners = new Set();
const networkListeners = new Set();

AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((_event, listener) => {
  appListeners.add(listener);
  return { remove: () => appListeners.delete(listener) };
});
NetInfo.addEventListener.mockImplementation((listener) => {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
});

export function moveApp(state) {
  AppState.currentState = state;
  act(() => appListeners.forEach((listener) => listener(state)));
}

export function reportNetwork(isConnected) {
  act(() => networkListeners.forEach((listener) => listener({ isConnected })));
}
