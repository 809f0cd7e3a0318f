import { Icon } from '../display/Icon';
import { Row, type RowProps } from '../layout/Row';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface ChoiceProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'trailing' | 'disabled' | 'accessibilityLabel'
> {
  checked: boolean;
  onPress(): void;
}

function ChoiceRow({ role, trailing = null, ...row }: ChoiceProps & { role: keyof typeof MARKS }) {
  const mark = row.checked ? (
    <Icon name={MARKS[role].on} size={24} color="accent" />
  ) : (
    <Icon name={MARKS[role].off} size={24} color="muted" />
  );
  return <Row {...row} role={role} leading={mark} trailing={trailing} />;
}

export const RadioRow = (props: ChoiceProps) => <ChoiceRow {...props} role="radio" />;

export const CheckboxRow = (props: ChoiceProps) => <ChoiceRow {...props} role="checkbox" />;
