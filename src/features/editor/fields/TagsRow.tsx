import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/fields/TextField';
import { InlineAction } from '../../../components/InlineAction';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/Section';
import { Sheet } from '../../../components/sheets/Sheet';
import { listTagsInSteps } from '../../../core/records/search';
import { useComputation } from '../../../state/useComputation';
import { useSummaries } from '../../../state/vaultHooks';
import { addTags, suggestTags } from '../form/tags';

interface TagsRowProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function TagsRow({ tags, onChange }: TagsRowProps): ReactNode {
  const summaries = useSummaries();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const { data: tagCounts = [] } = useComputation(
    useCallback(() => listTagsInSteps(isOpen ? summaries : []), [isOpen, summaries]),
  );
  const knownTags = tagCounts.map(({ tag }) => tag);
  const suggestions = suggestTags(knownTags, tags, text);

  function submitTags(names = text.split(',')): void {
    onChange(addTags(tags, names, knownTags));
    setText('');
  }

  function closeSheet(): void {
    submitTags();
    setIsOpen(false);
  }

  return (
    <>
      <Row
        title="Tags"
        aria-label={['Tags', ...tags].join(', ')}
        hasChevron
        onPress={() => setIsOpen(true)}
      >
        {tags.length > 0 && (
          <ChipRow isWrapping>
            {tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </ChipRow>
        )}
      </Row>
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Tags">
        {tags.length > 0 && (
          <ChipRow isWrapping>
            {tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                accessibilityLabel={`Remove tag ${tag}`}
                isSelected
                trailingIcon={X}
                onPress={() => onChange(tags.filter((other) => other !== tag))}
              />
            ))}
          </ChipRow>
        )}
        <TextField
          isOutlined
          label="New tag"
          placeholder="joint, kids"
          autoCapitalize="none"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitTags()}
          trailing={text.trim() !== '' && <InlineAction label="Add" onPress={() => submitTags()} />}
        />
        {suggestions.length > 0 && (
          <>
            <SectionHeader label="Your tags" />
            <ChipRow isWrapping>
              {suggestions.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  accessibilityLabel={`Add tag ${tag}`}
                  icon={Plus}
                  onPress={() => submitTags([tag])}
                />
              ))}
            </ChipRow>
          </>
        )}
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
