export { OtpScreen } from './OtpScreen';
export { VerifiedForm } from './VerifiedForm';
