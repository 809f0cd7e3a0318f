export { Button, ButtonRow } from './controls/Button';
export { Chip } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SearchBox } from './controls/SearchBox';
export { Stepper } from './controls/Stepper';
export { Touchable } from './controls/Touchable';
export { Badge, StatusChip, SyncBadge } from './display/Badge';
export { BotanicalLine, BotanicalName } from './display/BotanicalName';
export { Icon, type IconName } from './display/Icon';
export { Photo } from './display/Photo';
export { Text } from './display/Text';
export { Banner } from './feedback/Banner';
export { EmptyState, ErrorState, Loaded, LoadingState } from './feedback/EmptyState';
export { ProgressBar } from './feedback/ProgressBar';
export { ChipChoice } from './forms/ChipChoice';
export { CheckboxRow, RadioRow } from './forms/ChoiceRow';
export { Field, FieldRow } from './forms/Field';
export { FormTextField, type FormTextFieldProps } from './forms/FormTextField';
export { Input } from './forms/Input';
export { Select } from './forms/Select';
export { SwitchRow } from './forms/SwitchRow';
export { TextField } from './forms/TextField';
export { Card, Divider, Section } from './layout/Card';
export { ChipStrip, ListPanel } from './layout/ListPanel';
export { Row, ValueRow } from './layout/Row';
export { Screen } from './layout/Screen';
export { StackHeader } from './layout/StackHeader';
export { TabHeader } from './layout/TabHeader';
export { OverlayLayer } from './overlays/OverlayLayer';
export {
  clearOverlays,
  confirm,
  hideToast,
  showDialog,
  showMenu,
  showToast,
  type MenuItem,
} from './overlays/prompts';
export { SelectSheet, type SelectOption } from './overlays/SelectSheet';
export { Sheet } from './overlays/Sheet';
