export { MerchantSummary } from './components/MerchantSummary';
export { TransactionList } from './components/TransactionList';
