export { ADDRESS_FIELD_NAMES, AddressFields } from './AddressFields';
export { EmailField } from './EmailField';
export { MobileField } from './MobileField';
export { NewPasswordField } from './NewPasswordField';
export { SubmitButton } from './SubmitButton';
export { useFieldChain } from './useFieldChain';
