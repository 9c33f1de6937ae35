import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import type { BackupOrigin } from '../../core/safety/testedBackup';

const TILES = {
  location: { icon: Folder, accent: 'blue' },
  chosenFile: { icon: Archive, accent: 'indigo' },
  inApp: { icon: Smartphone, accent: 'gold' },
} as const;

export function BackupOriginIcon({ kind }: Pick<BackupOrigin, 'kind'>): ReactNode {
  return <IconTile {...TILES[kind]} />;
}
