export { ActionButton } from './ActionButton';
export { AmountEntry } from './AmountEntry';
export { AmountText } from './AmountText';
export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Button } from './Button';
export {
  buildCategoryOptions,
  CATEGORIES,
  CATEGORY_STYLES,
  SPENDING_CATEGORIES,
} from './categories';
export { Chip } from './Chip';
export { CodeDots } from './CodeDots';
export { ConfirmSheet } from './ConfirmSheet';
export { CopyRow } from './CopyRow';
export { CountryField } from './CountryField';
export { DetailRow } from './DetailRow';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FieldError } from './FieldError';
export {
  FormCountryField,
  FormPasswordField,
  FormPhoneField,
  FormTextField,
} from './FormFields';
export { Glow } from './Glow';
export { Hero } from './Hero';
export { HeroSkeleton } from './HeroSkeleton';
export { Icon, type IconComponent } from './Icon';
export { IconBadge } from './IconBadge';
export { IconButton } from './IconButton';
export { Keypad, type KeypadKey } from './Keypad';
export { ListRow } from './ListRow';
export { Logo } from './Logo';
export { OfflineBanner } from './OfflineBanner';
export { OneTimeCodeField } from './OneTimeCodeField';
export { OptionRow } from './OptionRow';
export { OptionSheet } from './OptionSheet';
export { OverlayProvider } from './OverlayProvider';
export { PageDots } from './PageDots';
export { Divider, Panel } from './Panel';
export {
  PaymentCard,
  PaymentCardText,
  type PaymentCardVariant,
} from './PaymentCard';
export { PhoneField } from './PhoneField';
export { Pill } from './Pill';
export { ProgressBar } from './ProgressBar';
export { ProgressRing } from './ProgressRing';
export { ResultScreen } from './ResultScreen';
export { type ResultStatus, ResultView } from './ResultView';
export { Row } from './Row';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { PickerField, SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonRows } from './Skeleton';
export { Spacer } from './Spacer';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
export {
  getAmountDisplay,
  translateStatus,
  translateTitle,
} from './transactionDisplay';
export { TransactionIcon } from './TransactionIcon';
export { TransactionRow } from './TransactionRow';
export { useOpenLink } from './useOpenLink';
export { useCopy, useToast } from './useToast';
