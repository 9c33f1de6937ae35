import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { useHaptics, useLocale } from '../../components/componentContext';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section, SectionHeader } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useToast } from '../../components/toast/useToast';
import type { RecordValues } from '../../core/records/record';
import { analyzeScan } from '../../core/scan/extractScanFields';
import { useToday } from '../../state/useNow';
import { PhotoPreview } from './PhotoPreview';
import { buildChanges, checkItem } from './reviewChanges';
import { ReviewField } from './ReviewField';
import { assignLine, createReviewItems, setItem } from './reviewItems';
import { UnusedLines } from './UnusedLines';
import type { ScannedPhoto } from './usePhotoScan';

interface ScanReviewProps {
  photo: ScannedPhoto;
  lines: string[];
  values: RecordValues;
  onConfirm: (changes: Partial<RecordValues>) => void;
  onRetake: () => void;
  onClose: () => void;
}

const PHOTO_NOTES: Record<ScannedPhoto['source'], string> = {
  camera: 'The photo is attached encrypted. No other copy stays.',
  library:
    'The photo is attached encrypted. The original stays in your photos until you delete it.',
};

export function ScanReview(props: ScanReviewProps): ReactNode {
  const { photo, lines, values, onConfirm, onRetake, onClose } = props;
  const haptics = useHaptics();
  const { showToast } = useToast();
  const today = useToday();
  const context = { values, locale: useLocale() };
  const [{ findings, unusedLines }] = useState(() =>
    analyzeScan(lines, values.category, { defaultCurrency: values.currency ?? undefined, today }),
  );
  const [initialItems] = useState(() => createReviewItems(findings, context));
  const [items, setItems] = useState(initialItems);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);
  const hasChanges = items !== initialItems;
  const blockingLabels = items
    .filter((item) => item.isSelected && checkItem(item, items, context).error)
    .map(({ field }) => field.label);

  function confirmItems(): void {
    Keyboard.dismiss();
    const changes = buildChanges(items, context);
    if (changes) return onConfirm(changes);
    haptics.playFeedback('warning');
    setHasSubmitted(true);
  }

  return (
    <>
      <FormScreen
        title="Check the details"
        saveLabel="Use"
        hasChanges={hasChanges}
        error={
          hasSubmitted && blockingLabels.length > 0
            ? `Check or untick: ${blockingLabels.join(', ')}.`
            : undefined
        }
        onSave={confirmItems}
        onClose={onClose}
      >
        <SectionHeader
          label="Your photo"
          action={{
            label: 'Retake',
            onPress: () => (hasChanges ? setIsConfirmingRetake(true) : onRetake()),
          }}
        />
        <PhotoPreview path={photo.file.path} />
        {items.length === 0 ? (
          <Banner
            tone="brand"
            title="No fields recognised."
            message={`Tap the lines below to fill them in. ${PHOTO_NOTES[photo.source]}`}
          />
        ) : (
          <Section label="Ticked fields go into the record" footer={PHOTO_NOTES[photo.source]}>
            {items.map((item) => (
              <ReviewField
                key={item.field.key}
                {...{ item, items, context, hasSubmitted }}
                onChange={(changedItem) => setItems((current) => setItem(current, changedItem))}
              />
            ))}
          </Section>
        )}
        <UnusedLines
          lines={unusedLines}
          values={values}
          onAssign={(line, field) => {
            setItems((current) => assignLine(current, line, field, context));
            showToast({ message: `Added to ${field.label}` });
          }}
        />
      </FormScreen>
      <ConfirmSheet
        isOpen={isConfirmingRetake}
        onClose={() => setIsConfirmingRetake(false)}
        title="Retake the photo?"
        message="The changes that you made to this scan will be lost."
        confirmLabel="Discard and retake"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onRetake}
      />
    </>
  );
}
