import type { Feature } from '../../state/feature';
import { DraftOffer } from './drafts/DraftOffer';
import { PasswordGeneratorScreen } from './generator/PasswordGeneratorScreen';
import { NewRecordScreen } from './NewRecordScreen';
import { RecordEditorScreen } from './RecordEditorScreen';

export const editorFeature: Feature = {
  screens: { PasswordGenerator: PasswordGeneratorScreen },
  forms: {
    NewRecord: NewRecordScreen,
    RecordEditor: RecordEditorScreen,
    ResumeDraft: RecordEditorScreen,
  },
  slots: { SessionEffects: DraftOffer },
};
