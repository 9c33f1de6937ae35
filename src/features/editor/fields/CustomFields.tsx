import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { ToggleRow } from '../../../components/ToggleRow';
import { createId } from '../../../core/crypto/identifiers';
import type { CustomField } from '../../../core/records/record';
import { useServices } from '../../../state/hooks';
import type { RecordForm } from '../form/useRecordForm';
import { ActionInputSection } from './ActionInputSection';

/** A masked field has no options button, so it cannot be made plain without authentication. */
export function CustomFields({ form }: { form: RecordForm }): ReactNode {
  const { crypto } = useServices();
  const { customFields } = form.values;
  const [openField, setOpenField] = useState<CustomField | null>(null);
  const [error, setError] = useState<string>();
  const isNew = !customFields.some(({ id }) => id === openField?.id);

  function closeSheet(): void {
    setOpenField(null);
    setError(undefined);
  }

  function submitField(field: CustomField): void {
    const trimmedField = { ...field, label: field.label.trim() };
    if (trimmedField.label === '') return setError('Give this field a name.');
    form.changeValues({
      customFields: isNew
        ? [...customFields, trimmedField]
        : customFields.map((other) => (other.id === field.id ? trimmedField : other)),
    });
    closeSheet();
  }

  function removeField(field: CustomField): void {
    form.changeValues({ customFields: customFields.filter(({ id }) => id !== field.id) });
    closeSheet();
  }

  return (
    <>
      <ActionInputSection
        form={form}
        section="custom"
        label="Your fields"
        action={{
          icon: Ellipsis,
          labelPrefix: 'Options for',
          onPress: ({ key }) => setOpenField(customFields.find(({ id }) => id === key) ?? null),
        }}
      />
      <Button
        label="Add field"
        variant="text"
        icon={Plus}
        isCompact
        style={styles.addButton}
        onPress={() =>
          setOpenField({ id: createId(crypto), label: '', value: '', isSecret: false })
        }
      />
      <Sheet
        isOpen={openField !== null}
        onClose={closeSheet}
        isDismissible={!isNew || !openField?.label}
        title={isNew ? 'New field' : 'Edit field'}
      >
        {openField && (
          <>
            <TextField
              isOutlined
              label="Field name"
              placeholder="Such as Member number"
              value={openField.label}
              error={error}
              onChangeText={(label) => {
                setOpenField({ ...openField, label });
                setError(undefined);
              }}
              onSubmitEditing={() => submitField(openField)}
            />
            <Card>
              <ToggleRow
                title="Secret"
                subtitle="Hidden until you confirm it’s you, and left out of search"
                isOn={openField.isSecret}
                onChange={(isSecret) => setOpenField({ ...openField, isSecret })}
              />
            </Card>
            <Button label={isNew ? 'Add' : 'Done'} onPress={() => submitField(openField)} />
            {isNew ? (
              <Button label="Cancel" variant="text" onPress={closeSheet} />
            ) : (
              <Button
                label="Remove field"
                variant="dangerText"
                onPress={() => removeField(openField)}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
