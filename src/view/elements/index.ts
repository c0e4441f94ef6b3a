export { layout } from '../assets/styles/layout';
export { Backdrop } from './Backdrop';
export { Button } from './Button';
export { Card, Divider, Section, SectionPanel } from './Card';
export { ChipBand, Chips, type Option } from './Chips';
export { ChoiceRow, Tick } from './ChoiceRow';
export { ConfirmSheet } from './ConfirmSheet';
export { CountBadge } from './CountBadge';
export { EmptyNotice } from './EmptyNotice';
export { BankFields } from './form/BankFields';
export {
  PhotosField,
  PickerField,
  SegmentedField,
  SwitchField,
} from './form/ChoiceFields';
export { CodeField } from './form/CodeField';
export { FieldFrame } from './form/FieldFrame';
export { FormProblem } from './form/FormProblem';
export { MoneyField, NumberField } from './form/NumberFields';
export {
  PayoutAccountFields,
  accountConfirmation,
} from './form/PayoutAccountFields';
export { Select } from './form/Select';
export { StoreFields, StoreFormHero } from './form/StoreFields';
export { TextField } from './form/TextField';
export { useSchemaForm, type SchemaForm } from './form/useSchemaForm';
export { useCopy, useOpenLink } from './handOffs';
export { HelpEntry, useOpenHelp } from './Help';
export { Hero, StatStrip } from './Hero';
export { Icon, IconDisc, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { ItemPickerSheet } from './ItemPickerSheet';
export { Ornament, Pinned, useLargeText } from './largeText';
export { Logo } from './Logo';
export { MenuGroup, MenuEntry, SwitchRow } from './Menu';
export { FadeUp, Pulse } from './Motion';
export { Notice } from './Notice';
export { PagedList } from './PagedList';
export { Pending } from './Pending';
export { Avatar, Photo, Thumbnail } from './Photo';
export { Pill } from './Pill';
export { ResendButton } from './ResendButton';
export { BottomClearance, Screen, TAB_BAR_OVERLAP } from './Screen';
export { FilterBand, SearchField } from './SearchField';
export { Segmented } from './Segmented';
export { Sheet } from './Sheet';
export { SignOutSheet } from './SignOutSheet';
export { Bone, Skeleton } from './Skeleton';
export { Stepper } from './Stepper';
export { OptionRows } from './StockedRow';
export { Amount, Text } from './Text';
export { toast } from './toast';
export { Touchable } from './Touchable';
export { UnsavedGuard } from './UnsavedGuard';
export { ValueRow } from './ValueRow';
