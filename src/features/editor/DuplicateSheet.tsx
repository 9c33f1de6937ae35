import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RecordRow } from '../../components/RecordRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import type { MergeChange } from '../../core/records/mergeRecordValues';
import { formatCount } from '../../core/text/formatCount';
import { SPACING } from '../../theme/metrics';
import type { Duplicate, RecordSaver } from './useRecordSaver';

function describeMerge({ changes, edit }: Duplicate): string {
  const listLabels = (type: MergeChange['type']): string[] =>
    changes.filter((change) => change.type === type).map(({ label }) => label);
  const replaced = listLabels('replaced');
  const addedCount = listLabels('added').length;
  const effects = [
    addedCount > 0 && `adds ${formatCount(addedCount, 'detail')}`,
    replaced.length > 0 &&
      `updates ${formatCount(replaced.length, 'field')} (${replaced.join(', ')})`,
  ].filter(Boolean);
  return [
    effects.length > 0 ? `Merging ${effects.join(' and ')}.` : 'Merging adds nothing new to it.',
    replaced.length > 0 && 'Earlier values stay in History.',
    edit.recordId !== null && 'The record that you’re editing moves to Trash.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function DuplicateSheet({ saver }: { saver: RecordSaver }): ReactNode {
  const { duplicate, isSaving } = saver;
  const sharedValue = duplicate?.reason === 'sameTitle' ? 'title' : 'number';
  return (
    <Sheet
      isOpen={duplicate !== null}
      onClose={saver.cancelSave}
      isDismissible={!isSaving}
      title="Possible duplicate"
      message={`You already have a record with this ${sharedValue}.`}
    >
      {duplicate && (
        <>
          <Card>
            <RecordRow summary={duplicate.summary} />
          </Card>
          <Text variant="secondary" color="textMuted" style={styles.note}>
            {describeMerge(duplicate)}
          </Text>
          <Button
            label="Merge"
            isDisabled={isSaving}
            onPress={() => saver.mergeDuplicate(duplicate)}
          />
          <Button
            label="Keep both"
            variant="outlined"
            isDisabled={isSaving}
            onPress={() => saver.keepBoth(duplicate)}
          />
          <Button label="Cancel" variant="text" isDisabled={isSaving} onPress={saver.cancelSave} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
