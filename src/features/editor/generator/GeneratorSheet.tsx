import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { GeneratorControls } from './GeneratorControls';
import { usePasswordGenerator } from './usePasswordGenerator';

interface GeneratorSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onInsert: (password: string) => void;
}

/** Mounts with the sheet, so each opening starts from a new password. */
function SheetContent({ onClose, onInsert }: GeneratorSheetProps): ReactNode {
  const generator = usePasswordGenerator();
  return (
    <>
      <GeneratorControls generator={generator} />
      <Button
        label="Insert"
        onPress={() => {
          onInsert(generator.password);
          onClose();
        }}
      />
    </>
  );
}

export function GeneratorSheet(props: GeneratorSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title="Generate a password">
      <SheetContent {...props} />
    </Sheet>
  );
}
