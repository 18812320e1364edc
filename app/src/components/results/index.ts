export { EndGameButton } from './components/EndGameButton';
export { StandingRow } from './components/StandingRow';
