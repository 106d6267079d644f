export { AlertBanner } from './AlertBanner';
export { AllergenChips } from './AllergenChips';
export { AllergenPicker } from './AllergenPicker';
export { AppPressable } from './AppPressable';
export { AppText } from './AppText';
export { Button } from './Button';
export { Card } from './Card';
export { CheckboxMark, CheckboxRow } from './CheckboxRow';
export { ChipGroup, MultiChipGroup, type ChoiceOption } from './ChipGroup';
export { ConfirmSheet, DiscardChangesSheet } from './ConfirmSheet';
export { DayDot } from './DayDot';
export { decimalText, optionalDecimalText } from './decimalText';
export { EmptyView, ErrorView } from './EmptyView';
export { Field } from './Field';
export { FilterChip } from './FilterChip';
export {
  FormDecimalField,
  FormField,
  FormPasswordField,
  FormQuantityField,
  FormTextField,
  type TextBinding,
} from './FormFields';
export { FormSheet } from './FormSheet';
export { GroupedList, type ListSection } from './GroupedList';
export { Icon, IconTile, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { Illustration } from './Illustration';
export { Keypad } from './Keypad';
export { ListGroup } from './ListGroup';
export { ListItem } from './ListItem';
export { LoadingPlaceholder } from './LoadingPlaceholder';
export { NumberStepper } from './NumberStepper';
export { OptionTiles } from './OptionTiles';
export { ProgressBar } from './ProgressBar';
export { QuantityField } from './QuantityField';
export { ScreenLayer } from './ScreenLayer';
export { navigateBack, ScreenLayout } from './ScreenLayout';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentTabs } from './SegmentTabs';
export { SplitView, useIsWideLayout } from './SplitView';
export { StatGrid, StatTile } from './StatTile';
export { StatusBadge } from './StatusBadge';
export { SwitchRow } from './SwitchRow';
export { TabBar } from './TabBar';
export { DecimalField, NEXT_FIELD_PROPS, PasswordField, TextField } from './TextField';
export { ToastHost } from './Toast';
export { TopBar } from './TopBar';
export { UnavailableScreen } from './UnavailableScreen';
export { UnitRow } from './UnitRow';
export { useAnnouncement } from './useAnnouncement';
export { useHardwareBack } from './useHardwareBack';
export { useLeaveScreen } from './useLeaveScreen';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
export { Wordmark } from './Wordmark';
