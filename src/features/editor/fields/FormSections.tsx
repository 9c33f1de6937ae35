import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { CountryField } from '../../../components/fields/CountryField';
import { SelectField } from '../../../components/fields/SelectField';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { getTemplate } from '../../../core/records/templates';
import { RECURRENCE_LABELS } from '../../../core/schedule/formatDate';
import { RECURRENCES } from '../../../core/schedule/types';
import { getInputValue, startsWithSchedule, type FormInput } from '../form/formInputs';
import { changeCountry } from '../form/recordForm';
import type { RecordForm } from '../form/useRecordForm';
import { ActionInputSection } from './ActionInputSection';
import { CategoryField } from './CategoryField';
import { CustomFields } from './CustomFields';
import { InputField } from './InputField';
import { RecordField } from './RecordField';
import { RemindersField } from './RemindersField';
import { TagsRow } from './TagsRow';
import { TotpField } from './TotpField';

const MORE_PREVIEW_COUNT = 3;
const RECURRENCE_OPTIONS = RECURRENCES.map((value) => ({ value, label: RECURRENCE_LABELS[value] }));

interface SectionProps {
  form: RecordForm;
}

function renderFields(form: RecordForm, inputs: FormInput[]): ReactNode[] {
  return inputs.map((input) => <RecordField key={input.name} form={form} input={input} />);
}

function SummaryCard({ form }: SectionProps): ReactNode {
  const [titleInput, ...amountInputs] = form.listSectionInputs('summary');
  const { category, country } = form.values;
  return (
    <Card>
      {titleInput && (
        <InputField
          form={form}
          input={titleInput}
          placeholder={getTemplate(category).titlePlaceholder}
        />
      )}
      <CountryField
        value={country}
        onChange={(code) => form.setValues((values) => changeCountry(values, code))}
      />
      {renderFields(form, amountInputs)}
    </Card>
  );
}

function DetailsSection({ form }: SectionProps): ReactNode {
  const collapsedLabels = form.collapsedInputs.map(({ label }) => label);
  const ellipsis = collapsedLabels.length > MORE_PREVIEW_COUNT ? '…' : '';
  return (
    <Section label="Details">
      {renderFields(form, form.listSectionInputs('details'))}
      {collapsedLabels.length > 0 && (
        <Row
          title="More"
          aria-label="More"
          isTitleStrong
          subtitle={collapsedLabels.slice(0, MORE_PREVIEW_COUNT).join(', ') + ellipsis}
          maxLineCount={1}
          trailing={<Icon icon={ChevronDown} size={18} color="textMuted" />}
          onPress={() => form.expandInputs()}
        />
      )}
    </Section>
  );
}

function ScheduleSection({ form }: SectionProps): ReactNode {
  const { values, visibleInputs } = form;
  const inputs = form.listSectionInputs('schedule');
  const hasTimelineDate = visibleInputs.some(
    (input) => input.timelineKind && getInputValue(values, input) !== '',
  );
  if (inputs.length === 0 && !hasTimelineDate) return null;
  return (
    <Section label="Schedule">
      {renderFields(form, inputs)}
      {inputs.length > 0 && (
        <SelectField
          label="Repeats"
          options={RECURRENCE_OPTIONS}
          value={values.recurrence}
          onChange={(recurrence) => form.changeValues({ recurrence })}
        />
      )}
      {(values.dueDate !== null || hasTimelineDate) && (
        <RemindersField
          offsetsDays={values.reminderOffsetsDays}
          onChange={(reminderOffsetsDays) => form.changeValues({ reminderOffsetsDays })}
        />
      )}
    </Section>
  );
}

function NetWorthSection({ form }: SectionProps): ReactNode {
  const { isLiability, isLiquid, isInvestment } = form.values;
  if (!form.visibleInputs.some(({ name }) => name === 'property.value')) return null;
  return (
    <Section label="Net worth">
      <ToggleRow
        title="Counts as cash"
        isOn={isLiquid && !isLiability}
        onChange={(isOn) => form.changeValues({ isLiquid: isOn, isLiability: false })}
      />
      <ToggleRow
        title="Counts as an investment"
        isOn={isInvestment && !isLiability}
        onChange={(isOn) => form.changeValues({ isInvestment: isOn, isLiability: false })}
      />
      <ToggleRow
        title="Counts as debt"
        isOn={isLiability}
        onChange={(isOn) =>
          form.changeValues({ isLiability: isOn, isLiquid: false, isInvestment: false })
        }
      />
    </Section>
  );
}

export function FormSections({ form }: SectionProps): ReactNode {
  const [totpInput] = form.listSectionInputs('twoFactor');
  const isScheduleFirst = startsWithSchedule(form.values.category);
  return (
    <>
      <SummaryCard form={form} />
      {isScheduleFirst && <ScheduleSection form={form} />}
      <DetailsSection form={form} />
      <ActionInputSection
        form={form}
        section="unmatched"
        label="From another category"
        footer="These came from another device. They stay until you remove them."
        action={{ icon: X, labelPrefix: 'Remove', onPress: (input) => form.setText(input, '') }}
      />
      {!isScheduleFirst && <ScheduleSection form={form} />}
      {totpInput && (
        <Section label="One-time codes">
          <TotpField form={form} input={totpInput} />
        </Section>
      )}
      <NetWorthSection form={form} />
      <Card>
        <TagsRow tags={form.values.tags} onChange={(tags) => form.changeValues({ tags })} />
        <CategoryField form={form} />
      </Card>
      <CustomFields form={form} />
    </>
  );
}
