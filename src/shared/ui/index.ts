export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { FormError } from './feedback/FormError';
export { Illustration } from './feedback/Illustration';
export { LoadingState } from './feedback/LoadingState';
export { ToastHost } from './feedback/ToastHost';
export { hideToast, showToast, type Toast } from './feedback/toastStore';
export { DateField } from './fields/DateField';
export type { FieldProps } from './fields/FieldFrame';
export { MoneyField } from './fields/MoneyField';
export { NumberField } from './fields/NumberField';
export { PickerField } from './fields/PickerField';
export { SelectField } from './fields/SelectField';
export { TextField } from './fields/TextField';
export { useFormField } from './fields/useFormField';
export { Footer } from './layout/Footer';
export { MissingRowScreen } from './layout/MissingRowScreen';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { StackHeader } from './layout/StackHeader';
export { TabHeader } from './layout/TabHeader';
export { useBottomInset } from './layout/useBottomInset';
export { useDiscardConfirmation, useDiscardGuard } from './layout/useDiscardGuard';
export { usePullToRefresh } from './layout/usePullToRefresh';
export { useTextMinWidth } from './layout/useTextMinWidth';
export { CardList, CardSlice } from './lists/CardList';
export { ChoiceRow } from './lists/ChoiceRow';
export { ControlRow } from './lists/ControlRow';
export {
  DateRow,
  EditableRow,
  MoneyRow,
  NumberRow,
  OptionRow,
  TextRow,
} from './lists/editableRows';
export { GroupedList } from './lists/GroupedList';
export { ListRow, type ListRowProps } from './lists/ListRow';
export { RowBody } from './lists/RowBody';
export { Section, SectionHeader } from './lists/Section';
export { StatRow, type Stat } from './lists/StatRow';
export { SwitchRow } from './lists/SwitchRow';
export { ValueRow } from './lists/ValueRow';
export { Badge, type BadgeProps } from './primitives/Badge';
export { Button, type ButtonProps } from './primitives/Button';
export { ButtonRow } from './primitives/ButtonRow';
export { Card } from './primitives/Card';
export { Checkbox } from './primitives/Checkbox';
export { Chip, ChipGroup } from './primitives/Chip';
export type { Choice } from './primitives/choice';
export { FilterBar } from './primitives/FilterBar';
export { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './primitives/FloatingButton';
export { Icon, type IconComponent } from './primitives/Icon';
export { IconButton } from './primitives/IconButton';
export { IconTile } from './primitives/IconTile';
export { ProgressBar } from './primitives/ProgressBar';
export { SegmentedControl } from './primitives/SegmentedControl';
export { Stepper } from './primitives/Stepper';
export { TabStrip } from './primitives/TabStrip';
export { Text, type TextColor } from './primitives/Text';
export { ActionSheet, type MenuAction } from './sheets/ActionSheet';
export { DatePrompt } from './sheets/DatePrompt';
export { FormSheet } from './sheets/FormSheet';
export { MenuButton } from './sheets/MenuButton';
export { NameSheet } from './sheets/NameSheet';
export { OptionSheet } from './sheets/OptionSheet';
export { Sheet } from './sheets/Sheet';
export { useDisclosure, type Disclosure } from './sheets/useDisclosure';
export { ValueSheet } from './sheets/ValueSheet';
export { useThemeColors, type ColorName } from './theme/colors';
export { THEME_PREFERENCES, ThemeProvider, useThemePreference } from './theme/ThemeProvider';
export { TONE_COLORS, TONE_FILL_CLASSES, type Tone } from './theme/tones';
