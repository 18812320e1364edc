export { Invitation } from './components/Invitation';
export { Roster } from './components/Roster';
export { StartButton } from './components/StartButton';
