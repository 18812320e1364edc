export { BalancesTab } from './components/BalancesTab';
