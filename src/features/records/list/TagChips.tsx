import { useCallback, type ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import type { RecordSummary } from '../../../core/records/record';
import { listTagsInSteps } from '../../../core/records/search';
import { useComputation } from '../../../state/useComputation';

/** The chips are not virtualised. A rarer tag is found by typing it. */
const MAX_TAG_CHIP_COUNT = 30;

export function useCommonTags(summaries: readonly RecordSummary[]): string[] {
  const { data = [] } = useComputation(useCallback(() => listTagsInSteps(summaries), [summaries]));
  return data.slice(0, MAX_TAG_CHIP_COUNT).map(({ tag }) => tag);
}

interface TagChipsProps {
  tags: readonly string[];
  selectedTags: readonly string[];
  onChange: (selectedTags: string[]) => void;
}

/** A selected tag keeps its chip after its last record goes, so that it can be cleared. */
export function TagChips({ tags, selectedTags, onChange }: TagChipsProps): ReactNode {
  return [...new Set([...tags, ...selectedTags])].map((tag) => {
    const isSelected = selectedTags.includes(tag);
    return (
      <Chip
        key={tag}
        label={tag}
        isSelected={isSelected}
        onPress={() =>
          onChange(
            isSelected ? selectedTags.filter((item) => item !== tag) : [...selectedTags, tag],
          )
        }
      />
    );
  });
}
