import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';

import { CurrencyField } from '../../../components/fields/CurrencyField';
import { IconButton } from '../../../components/IconButton';
import { InlineAction } from '../../../components/InlineAction';
import { useLayout } from '../../../theme/useLayout';
import type { FormInput } from '../form/formInputs';
import type { RecordForm } from '../form/useRecordForm';
import { GeneratorSheet } from '../generator/GeneratorSheet';
import { InputField, type InputFieldProps } from './InputField';

/** A record has one currency, so one amount carries its picker. */
function findCurrencyInput({ visibleInputs }: RecordForm): FormInput | undefined {
  const amountInputs = visibleInputs.filter(({ type }) => type === 'amount');
  return amountInputs.find(({ source }) => source === 'property') ?? amountInputs[0];
}

function PasswordField({ form, input }: InputFieldProps): ReactNode {
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);
  const { isLargeText } = useLayout();
  const action = { label: 'Generate', onPress: () => setIsGeneratorOpen(true) };
  return (
    <>
      <InputField
        form={form}
        input={input}
        trailing={
          isLargeText ? (
            <IconButton {...action} variant="plain" icon={WandSparkles} />
          ) : (
            <InlineAction {...action} />
          )
        }
      />
      <GeneratorSheet
        isOpen={isGeneratorOpen}
        onClose={() => setIsGeneratorOpen(false)}
        onInsert={(password) => form.setText(input, password)}
      />
    </>
  );
}

/** An `InputField` with the control that belongs beside it. */
export function RecordField(props: InputFieldProps): ReactNode {
  const { form, input } = props;
  // Private keys and passphrases are issued elsewhere, so only `password` can be generated.
  if (input.key === 'password') return <PasswordField {...props} />;
  const currencyPicker = input.name === findCurrencyInput(form)?.name && (
    <CurrencyField
      isCompact
      value={form.values.currency}
      onChange={(currency) => form.changeValues({ currency })}
    />
  );
  return <InputField {...props} trailing={currencyPicker} />;
}
