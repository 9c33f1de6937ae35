import type { Feature } from '../../state/feature';
import { CreateShareScreen } from './create/CreateShareScreen';
import { ReceivedShareScreen } from './receive/ReceivedShareScreen';
import { ReceiveShareScreen } from './receive/ReceiveShareScreen';
import { SharedAttachmentScreen } from './receive/SharedAttachmentScreen';
import { SharedRecordScreen } from './receive/SharedRecordScreen';
import { SentShareScreen } from './SentShareScreen';
import { SharesSafetyRow } from './SharesSafetyRow';
import { SharesScreen } from './SharesScreen';

declare module '../../state/navigation' {
  interface RouteParams {
    SentShare: { shareId: string };
    ReceiveShare: undefined;
    ReceivedShare: { shareId: string };
    SharedRecord: { shareId: string; recordIndex: number };
    SharedAttachment: { shareId: string; attachmentId: string };
  }
}

export const sharingFeature: Feature = {
  screens: {
    Shares: SharesScreen,
    SentShare: SentShareScreen,
    ReceiveShare: ReceiveShareScreen,
    ReceivedShare: ReceivedShareScreen,
    SharedRecord: SharedRecordScreen,
    SharedAttachment: SharedAttachmentScreen,
  },
  forms: { CreateShare: CreateShareScreen },
  slots: { SafetyRow: SharesSafetyRow },
};
