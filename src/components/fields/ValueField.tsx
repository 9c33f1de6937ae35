import type { ReactNode } from 'react';

import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ValueFieldProps extends FieldProps {
  value: string;
  isMono?: boolean;
  /** Replaces what assistive technology reads, such as "Hidden" for a row of dots. */
  accessibilityLabel?: string;
  /** Plain `IconButton`s or a `Badge`. */
  trailing?: ReactNode;
}

/** A labelled value that cannot be edited, as on a record's detail screen. */
export function ValueField({
  value,
  isMono,
  accessibilityLabel,
  ...frameProps
}: ValueFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Text variant={isMono ? 'mono' : 'body'} aria-label={accessibilityLabel}>
        {value}
      </Text>
    </FieldFrame>
  );
}
