export { PresetPreview } from './components/PresetPreview';
export { PaymentForm } from './components/PaymentForm';
export { RecentPayments } from './components/RecentPayments';
export { TapShield } from './components/TapShield';
export { useAmountInput } from './hooks/useAmountInput';
export { KIND_COLORS } from './utils/kindColors';
