import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Chip, ChipRow } from '../../components/Chip';
import { ChoiceMark } from '../../components/ChoiceRow';
import { useHaptics } from '../../components/componentContext';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { KEYBOARD_PROPS } from '../../components/fields/keyboards';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatFieldValue } from '../../core/records/validation/formatFieldValue';
import { createStyles } from '../../theme/createStyles';
import { checkItem, describeReplacement } from './reviewChanges';
import { formatForEditing } from './reviewItems';
import type { ReviewContext, ReviewItem } from './types';

interface ReviewFieldProps {
  item: ReviewItem;
  items: ReviewItem[];
  context: ReviewContext;
  /** An unanswered item is an error only after the user has tried to continue. */
  hasSubmitted: boolean;
  onChange: (item: ReviewItem) => void;
}

function Checkbox({ item, onChange }: Pick<ReviewFieldProps, 'item' | 'onChange'>): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Use ${item.field.label}`}
      aria-checked={item.isSelected}
      style={styles.checkbox}
      onPress={() => {
        haptics.playFeedback('selection');
        onChange({ ...item, isSelected: !item.isSelected });
      }}
    >
      <ChoiceMark role="checkbox" isChecked={item.isSelected} />
    </Touchable>
  );
}

export function ReviewField({
  item,
  items,
  context,
  hasSubmitted,
  onChange,
}: ReviewFieldProps): ReactNode {
  const { field, text, candidates, isUnverified } = item;
  const { value, error } = checkItem(item, items, context);
  const formatValue = (storedValue: string): string =>
    formatFieldValue(field, storedValue, {
      locale: context.locale,
      currency: item.currency ?? context.values.currency,
    });
  const isReformatted = !candidates && (field.type === 'date' || field.type === 'amount');
  const hints = [
    candidates && text === '' && 'This can be read more than one way. Which is right?',
    isUnverified && 'This may be misread. Compare it with the original.',
    isReformatted && value !== undefined && formatValue(value),
    describeReplacement(item, value, context),
  ];
  const frameProps = {
    label: field.label,
    error: text !== '' || (hasSubmitted && item.isSelected) ? error : undefined,
    hint: hints.filter(Boolean).join(' · '),
    trailing: (
      <>
        {isUnverified && !item.isSelected && <Badge tone="warning" label="Check" />}
        <Checkbox item={item} onChange={onChange} />
      </>
    ),
  };

  if (candidates) {
    return (
      <FieldFrame {...frameProps}>
        <ChipRow isWrapping>
          {candidates.map((candidate) => (
            <Chip
              key={candidate}
              label={formatValue(candidate)}
              isSelected={candidate === value}
              onPress={() =>
                onChange({
                  ...item,
                  text: formatForEditing(item, candidate, context),
                  isSelected: true,
                })
              }
            />
          ))}
        </ChipRow>
      </FieldFrame>
    );
  }
  if (field.type === 'choice') {
    return (
      <FieldFrame {...frameProps}>
        <Text>{text}</Text>
      </FieldFrame>
    );
  }
  return (
    <TextField
      {...frameProps}
      // A secret stays readable for comparison with the photo; `isMono` disables keyboard learning.
      isMono={field.isSecret}
      {...KEYBOARD_PROPS[field.type]}
      value={text}
      onChangeText={(newText) =>
        onChange({ ...item, text: newText, isSelected: newText !== '', isUnverified: false })
      }
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  checkbox: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
