export { BalanceButton } from './components/BalanceButton.jsx';
export { useBalance, useCreditCheck } from './hooks/useBalance.js';
export { usePaidCall } from './hooks/usePaidCall.js';
export { StoreSheet } from './screens/StoreSheet.jsx';
