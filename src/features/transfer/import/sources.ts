import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { AccentName } from '../../../theme/colors';

export interface SourceGuide {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  accent: AccentName;
  tips: { title: string; text: string }[];
}

export const SOURCE_GUIDES: SourceGuide[] = [
  {
    title: 'Your own spreadsheet',
    subtitle: 'Excel, Numbers or Google Sheets',
    icon: FileSpreadsheet,
    accent: 'teal',
    tips: [
      {
        title: 'One row for each record',
        text: 'Use headings such as Name, Type, Balance, Currency and Due date. Other columns are kept too.',
      },
      { title: 'Excel', text: 'File, Save As, then CSV UTF-8' },
      { title: 'Numbers', text: 'File, Export To, then CSV' },
      { title: 'Google Sheets', text: 'File, Download, then Comma-separated values' },
    ],
  },
  {
    title: 'A password manager',
    subtitle: '1Password, Bitwarden, KeePassXC or LastPass',
    icon: KeyRound,
    accent: 'indigo',
    tips: [
      {
        title: '1Password',
        text: 'On a computer: File, Export, then CSV. It exports logins only.',
      },
      { title: 'Bitwarden', text: 'Export vault, then .csv. It leaves out cards and identities.' },
      { title: 'KeePassXC', text: 'Database, Export, then CSV File' },
      { title: 'LastPass', text: 'Advanced Options, then Export' },
    ],
  },
  {
    title: 'Saved passwords',
    subtitle: 'Apple Passwords, Chrome or Firefox',
    icon: Globe,
    accent: 'blue',
    tips: [
      { title: 'Apple Passwords', text: 'On a Mac: File, then Export All Passwords' },
      { title: 'Chrome', text: 'Password Manager, Settings, then Export passwords' },
      { title: 'Firefox', text: 'On a computer: Passwords, the menu, then Export Passwords' },
    ],
  },
];
