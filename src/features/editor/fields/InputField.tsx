import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useLocale } from '../../../components/componentContext';
import { DateField } from '../../../components/fields/DateField';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { KEYBOARD_PROPS } from '../../../components/fields/keyboards';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../core/money/formatMoney';
import { isPlainDecimal } from '../../../core/money/parseAmount';
import { MASKED_TEXT } from '../../../core/records/listRecordFields';
import { useToday } from '../../../state/useNow';
import { getInputValue, type FormInput } from '../form/formInputs';
import { ScrollTarget } from '../form/ScrollTarget';
import type { RecordForm } from '../form/useRecordForm';

export interface InputFieldProps {
  form: RecordForm;
  input: FormInput;
  placeholder?: string;
  hint?: string;
  trailing?: ReactNode;
}

/** Holds no part of the secret, not even its length. */
function MaskedInput({ form, input }: InputFieldProps): ReactNode {
  return (
    <Touchable aria-label={`Unlock ${input.label}`} onPress={() => form.unmaskSecrets()}>
      <FieldFrame
        label={input.label}
        error={form.getError(input)}
        trailing={<Icon icon={Lock} size={18} color="textMuted" />}
      >
        <Text variant="mono">{MASKED_TEXT}</Text>
      </FieldFrame>
    </Touchable>
  );
}

function ChoiceInput({ form, input }: InputFieldProps): ReactNode {
  const value = getInputValue(form.values, input);
  // An imported or synced value may be none of the choices.
  const choices = [...new Set([...(input.choices ?? []), value])].filter(Boolean);
  const options = choices.map((choice) => ({ value: choice, label: choice }));
  return (
    <SelectField
      label={input.label}
      options={value ? [...options, { value: '', label: 'Leave empty' }] : options}
      value={value || null}
      onChange={(choice) => form.setText(input, choice)}
    />
  );
}

function DateInput({ form, input }: InputFieldProps): ReactNode {
  return (
    <DateField
      label={input.label}
      today={useToday()}
      value={getInputValue(form.values, input)}
      error={form.hasValidated ? form.getError(input) : undefined}
      onChange={(text) => form.setText(input, text)}
    />
  );
}

function TextInput({ form, input, hint, placeholder, trailing }: InputFieldProps): ReactNode {
  const locale = useLocale();
  const { currency } = form.values;
  const value = getInputValue(form.values, input);
  const isTypingAmount = input.type === 'amount' && form.isTyping(input) && isPlainDecimal(value);
  return (
    <TextField
      label={input.label}
      placeholder={placeholder ?? 'Optional'}
      // A single-line input would drop the line breaks of an imported value.
      multiline={value.includes('\n')}
      // Long numbers stay readable while they are copied from a card or a statement.
      isSecret={input.isSecret && !input.isAccountNumber}
      {...KEYBOARD_PROPS[input.type]}
      value={form.getText(input)}
      error={form.getError(input)}
      hint={isTypingAmount && currency ? formatMoney(value, currency, locale) : hint}
      trailing={trailing}
      onChangeText={(text) => form.setText(input, text)}
      onBlur={() => form.finishTyping()}
    />
  );
}

export function InputField(props: InputFieldProps): ReactNode {
  const { form, input } = props;

  function renderControl(): ReactNode {
    if (form.isMasked(input)) return <MaskedInput {...props} />;
    if (input.type === 'choice') return <ChoiceInput {...props} />;
    return input.type === 'date' ? <DateInput {...props} /> : <TextInput {...props} />;
  }

  return <ScrollTarget name={input.name}>{renderControl()}</ScrollTarget>;
}
