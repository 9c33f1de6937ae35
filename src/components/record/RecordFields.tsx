import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordValues } from '../../core/records/record';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { useLocale } from '../componentContext';
import { FieldFrame } from '../fields/FieldFrame';
import {
  listExtraFields,
  listScheduleFields,
  listTemplateFields,
} from '../../core/records/listRecordFields';
import { RecordFieldRow, type FieldActions } from './RecordFieldRow';

interface RecordFieldsProps extends FieldActions {
  values: RecordValues;
  /** For a screen that shows the payment amount and the due date in another card. */
  isScheduleHidden?: boolean;
}

/** The cards of a record's fields, custom fields and tags, with secrets masked. */
export function RecordFields({
  values,
  isScheduleHidden,
  ...actions
}: RecordFieldsProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const fieldGroups = Object.entries({
    schedule: isScheduleHidden ? [] : listScheduleFields(values, locale),
    template: listTemplateFields(values, locale),
    extra: listExtraFields(values),
  }).filter(([, fields]) => fields.length > 0);

  return (
    <>
      {fieldGroups.map(([groupName, fields]) => (
        <Card key={groupName}>
          {fields.map((field) => (
            <RecordFieldRow key={field.key} field={field} {...actions} />
          ))}
        </Card>
      ))}
      {values.tags.length > 0 && (
        <Card>
          <FieldFrame label="Tags">
            <View style={styles.tags}>
              <ChipRow isWrapping>
                {values.tags.map((tag) => (
                  <Chip key={tag} label={tag} />
                ))}
              </ChipRow>
            </View>
          </FieldFrame>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ tags: { paddingTop: spacing.xs } }));
