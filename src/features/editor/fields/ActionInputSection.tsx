import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import type { FormInput, InputSection } from '../form/formInputs';
import type { RecordForm } from '../form/useRecordForm';
import { InputField } from './InputField';

interface ActionInputSectionProps {
  form: RecordForm;
  section: InputSection;
  label: string;
  footer?: string;
  /** The button's accessibility label is `labelPrefix` followed by the input's label. */
  action: { icon: LucideIcon; labelPrefix: string; onPress: (input: FormInput) => void };
}

/** The inputs of `section`, each with the same icon button. Renders nothing without inputs. */
export function ActionInputSection({
  form,
  section,
  action,
  ...sectionProps
}: ActionInputSectionProps): ReactNode {
  const inputs = form.listSectionInputs(section);
  if (inputs.length === 0) return null;
  return (
    <Section {...sectionProps}>
      {inputs.map((input) => (
        <InputField
          key={input.name}
          form={form}
          input={input}
          trailing={
            <IconButton
              variant="plain"
              icon={action.icon}
              label={`${action.labelPrefix} ${input.label}`}
              onPress={() => action.onPress(input)}
            />
          }
        />
      ))}
    </Section>
  );
}
