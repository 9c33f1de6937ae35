import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHaptics } from '../../components/componentContext';
import { describeInputError } from '../../components/describeInputError';
import { FormScreen } from '../../components/screens/FormScreen';
import type { ScrollController } from '../../components/screens/ScreenFrame';
import { hasErrorCode } from '../../core/errors';
import { diffDraft } from '../../core/records/draftChanges';
import type { RecordValues } from '../../core/records/record';
import { getTemplate } from '../../core/records/templates';
import type { TemporaryFile } from '../../core/services/fileSystem';
import { lowercaseName } from '../../core/text/lowercaseName';
import { useSlotComponents } from '../../state/feature';
import { useAppNavigation } from '../../state/navigation';
import { AttachBar } from './attachments/AttachBar';
import { PhotoCapture } from './attachments/PhotoCapture';
import { SavedAttachments } from './attachments/SavedAttachments';
import { getOriginalChoices } from './attachments/originalFiles';
import { useAttachments } from './attachments/useAttachments';
import { DeletedRecordSheet } from './DeletedRecordSheet';
import { useStoredDraft } from './drafts/useStoredDraft';
import { DuplicateSheet } from './DuplicateSheet';
import { FormSections } from './fields/FormSections';
import { updateAnchorDay } from './form/recordForm';
import { ScrollRequestContext, type ScrollRequest } from './form/ScrollTarget';
import { useRecordForm } from './form/useRecordForm';
import { FreeLimitSheet } from './FreeLimitSheet';
import type { EditorSource } from './loadEditorSource';
import { useRecordSaver } from './useRecordSaver';

function getScreenTitle({ category }: RecordValues, isNew: boolean): string {
  const name = lowercaseName(getTemplate(category).singularName);
  return `${isNew ? 'New' : 'Edit'} ${name}`;
}

export function RecordEditor({ source }: { source: EditorSource }): ReactNode {
  const { draftId, recordId, profileId, base, initialValues, resumedDraft } = source;
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const [Scanner] = useSlotComponents('RecordScanner');
  const scrollRef = useRef<ScrollController>(null);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(null);
  const [overlay, setOverlay] = useState<'scanner' | 'camera' | null>(null);

  const form = useRecordForm(initialValues, recordId === null);
  const changes = diffDraft(base, form.values);
  const newFiles = changes?.attachments.items ?? [];
  const attachments = useAttachments(form, resumedDraft);
  const draft = useStoredDraft(
    {
      id: draftId,
      recordId,
      category: base.category,
      currency: base.currency,
      originalChoices: getOriginalChoices(attachments.originals),
    },
    changes,
  );
  const saver = useRecordSaver(draft, navigateAfterSave);
  const isAtFreeLimit = hasErrorCode(saver.error, 'freeLimitReached');

  function navigateAfterSave(savedId: string): void {
    haptics.playFeedback('success');
    void attachments.deleteOriginals();
    if (recordId === null || resumedDraft)
      navigation.replace('RecordDetail', { recordId: savedId });
    else if (savedId === recordId) navigation.goBack();
    else navigation.popTo('RecordDetail', { recordId: savedId });
  }

  async function saveRecord(): Promise<void> {
    Keyboard.dismiss();
    const [name] = form.validateInputs().keys();
    if (name === undefined) {
      const edited = updateAnchorDay(base, form.values);
      return saver.saveEdit({ draftId, recordId, profileId, base, edited });
    }
    haptics.playFeedback('warning');
    setScrollRequest({ name, scrollToView: (view) => scrollRef.current?.scrollToView(view) });
  }

  function openOverlay(name: 'scanner' | 'camera'): void {
    Keyboard.dismiss();
    form.finishTyping();
    setOverlay(name);
  }

  function acceptPhoto(photo: TemporaryFile, scannedValues: Partial<RecordValues> = {}): void {
    setOverlay(null);
    form.changeValues(scannedValues);
    void attachments.attachPhoto(photo);
  }

  return (
    <>
      <View aria-hidden={overlay !== null} style={styles.fill}>
        <FormScreen
          title={getScreenTitle(form.values, recordId === null)}
          scrollRef={scrollRef}
          hasChanges={changes !== null || attachments.progress !== null}
          isSaving={saver.isSaving}
          isSaveDisabled={attachments.progress !== null}
          error={
            saver.error && !isAtFreeLimit
              ? `Not saved. ${describeInputError(saver.error)}`
              : undefined
          }
          onSave={saveRecord}
          onClose={() => {
            void draft.discardDraft();
            navigation.goBack();
          }}
        >
          <AttachBar
            attachments={attachments}
            files={newFiles}
            onScan={Scanner && (() => openOverlay('scanner'))}
            onOpenCamera={() => openOverlay('camera')}
          />
          <ScrollRequestContext value={scrollRequest}>
            <FormSections form={form} />
          </ScrollRequestContext>
          <SavedAttachments
            files={form.values.attachments.filter((file) => !newFiles.includes(file))}
            onRemove={attachments.removeAttachment}
          />
        </FormScreen>
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill}>
          {overlay === 'scanner' && Scanner ? (
            <Scanner
              values={form.values}
              onConfirm={(scannedValues, photo) => acceptPhoto(photo, scannedValues)}
              onClose={() => setOverlay(null)}
            />
          ) : (
            <PhotoCapture onCapture={acceptPhoto} onClose={() => setOverlay(null)} />
          )}
        </View>
      )}
      <DuplicateSheet saver={saver} />
      <DeletedRecordSheet saver={saver} />
      <FreeLimitSheet saver={saver} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
