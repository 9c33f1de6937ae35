import type { Feature } from '../../state/feature';
import { AttachmentScreen } from './detail/AttachmentScreen';
import { RecordDetailScreen } from './detail/RecordDetailScreen';
import { RecordHistoryScreen } from './history/RecordHistoryScreen';
import { DamagedRecordsScreen } from './list/DamagedRecordsScreen';
import { RecordListScreen } from './list/RecordListScreen';
import { RecordsTab } from './list/RecordsTab';
import { SearchScreen } from './list/SearchScreen';
import { TrashScreen } from './trash/TrashScreen';

declare module '../../state/navigation' {
  interface RouteParams {
    Attachment: { recordId: string; attachmentId: string };
    DamagedRecords: undefined;
  }
}

export const recordsFeature: Feature = {
  tabs: { Records: RecordsTab },
  screens: {
    Attachment: AttachmentScreen,
    DamagedRecords: DamagedRecordsScreen,
    RecordDetail: RecordDetailScreen,
    RecordHistory: RecordHistoryScreen,
    RecordList: RecordListScreen,
    Search: SearchScreen,
    Trash: TrashScreen,
  },
};
