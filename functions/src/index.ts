import { onSchedule } from 'firebase-functions/scheduler';
import { defineCall } from './callable';
import * as creating from './calls/createRoom';
import * as hosting from './calls/hosting';
import * as joining from './calls/joinRoom';
import * as paying from './calls/paying';
import { expireIdleRooms } from './expiry';

export const createRoom = defineCall('createRoom', creating.createRoom);
export const joinRoom = defineCall('joinRoom', joining.joinRoom);
export const removePlayer = defineCall('removePlayer', hosting.removePlayer);
export const startGame = defineCall('startGame', hosting.startGame);
export const endGame = defineCall('endGame', hosting.endGame);
export const transfer = defineCall('transfer', paying.transfer);
export const bankOperation = defineCall('bankOperation', paying.bankOperation);

export const expireRooms = onSchedule(
  { schedule: 'every 5 minutes', maxInstances: 1, timeoutSeconds: 240 },
  expireIdleRooms
);
