export { HistoryTab } from './components/HistoryTab';
