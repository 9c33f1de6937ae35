import { useState, type Dispatch, type SetStateAction } from 'react';

import { useLocale } from '../../../components/componentContext';
import type { RecordValues } from '../../../core/records/record';
import { isFieldOffered } from '../../../core/records/templates';
import { formatFieldValue } from '../../../core/records/validation/formatFieldValue';
import { useSecretAccess } from '../../../state/useSecretAccess';
import { getInputValue, listInputs, type FormInput, type InputSection } from './formInputs';
import { applyText, listErrors, type FormErrors } from './recordForm';

const ALL_SECRETS_KEY = 'all';

export interface RecordForm {
  values: RecordValues;
  setValues: Dispatch<SetStateAction<RecordValues>>;
  changeValues(changes: Partial<RecordValues>): void;
  visibleInputs: FormInput[];
  listSectionInputs(section: InputSection): FormInput[];
  /** The inputs that `expandInputs` would add. */
  collapsedInputs: FormInput[];
  expandInputs(): void;
  getText(input: FormInput): string;
  setText(input: FormInput, text: string): void;
  isTyping(input: FormInput): boolean;
  /** Replaces the typed text with the value as it was understood, or shows its error. */
  finishTyping(): void;
  getError(input: FormInput): string | undefined;
  /** Shows every error, and returns them. */
  validateInputs(): FormErrors;
  hasValidated: boolean;
  isMasked(input: FormInput): boolean;
  /** Authenticates, and unmasks every secret until the app enters the background. */
  unmaskSecrets(): Promise<void>;
}

export function useRecordForm(initialValues: RecordValues, isNew: boolean): RecordForm {
  const locale = useLocale();
  const [values, setValues] = useState(initialValues);
  const [pendingInput, setPendingInput] = useState<{ name: string; text: string } | null>(null);
  const [editedNames, setEditedNames] = useState<ReadonlySet<string>>(new Set());
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasValidated, setHasValidated] = useState(false);
  const { revealedKeys, toggleSecret } = useSecretAccess();
  const canShowSecrets = isNew || revealedKeys.includes(ALL_SECRETS_KEY);

  const errors = listErrors(values, locale);
  const hasValue = (input: FormInput): boolean => getInputValue(values, input) !== '';
  const isInUse = (input: FormInput): boolean => hasValue(input) || editedNames.has(input.name);
  const isCollapsed = (input: FormInput): boolean =>
    input.isUncommon === true && !isExpanded && !isInUse(input);
  const inputs = listInputs(values).filter(
    (input) => isInUse(input) || isFieldOffered(input, values.country),
  );
  const visibleInputs = inputs.filter((input) => !isCollapsed(input));

  return {
    values,
    setValues,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    visibleInputs,
    listSectionInputs: (section) => visibleInputs.filter((input) => input.section === section),
    collapsedInputs: inputs.filter(isCollapsed),
    expandInputs: () => setIsExpanded(true),

    getText(input) {
      if (pendingInput?.name === input.name) return pendingInput.text;
      const value = getInputValue(values, input);
      if (errors.has(input.name)) return value;
      return formatFieldValue(input, value, { locale, currency: values.currency, form: 'edit' });
    },
    setText(input, text) {
      setPendingInput({ name: input.name, text });
      setEditedNames((names) => new Set(names).add(input.name));
      setValues((current) => applyText(current, input, text, locale));
    },
    isTyping: (input) => pendingInput?.name === input.name,
    finishTyping: () => setPendingInput(null),

    getError(input) {
      const isShown = pendingInput?.name !== input.name && (hasValidated || isInUse(input));
      return isShown ? errors.get(input.name) : undefined;
    },
    validateInputs() {
      setPendingInput(null);
      setHasValidated(true);
      return errors;
    },
    hasValidated,

    isMasked: (input) =>
      input.isSecret === true && !canShowSecrets && hasValue(input) && !editedNames.has(input.name),
    unmaskSecrets: () => toggleSecret(ALL_SECRETS_KEY),
  };
}
