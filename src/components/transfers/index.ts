export { BankAccountPicker } from './components/BankAccountPicker';
export { TransferDetails } from './components/TransferDetails';
