import { portableCryptoProvider } from '../../../src/adapters/portable/cryptoProvider';
import type { BackupArchive } from '../../../src/core/backup/archive';
import {
  isValidRecoveryGroup,
  RECOVERY_GROUP_COUNT,
  RECOVERY_GROUP_LENGTH,
  splitRecoveryCode,
} from '../../../src/core/crypto/recoveryCode';
import { describeRecoveryError, describeTypo } from '../messages';
import { describeBackup, isKitQrCodeText, openRecovery } from '../openRecovery';
import { addListener, getElement, setMasthead, setText } from './dom';
import { readChosenFiles } from './readChosenFiles';
import { showReader } from './reader';

const codeInput = getElement<HTMLTextAreaElement>('code');
const openButton = getElement<HTMLButtonElement>('open');
const progressBar = getElement<HTMLProgressElement>('progress');
let archive: BackupArchive | null = null;

function setCodeError(message: string): void {
  setText('code-error', message);
  codeInput.setAttribute('aria-invalid', String(message !== ''));
}

/** Empty while every complete group passes its check. */
function describeFirstTypo(text: string): string {
  if (isKitQrCodeText(text)) return '';
  const groupIndex = splitRecoveryCode(text)
    .slice(0, RECOVERY_GROUP_COUNT)
    .findIndex(
      (group, index) =>
        group.length === RECOVERY_GROUP_LENGTH && !isValidRecoveryGroup(group, index),
    );
  return groupIndex === -1 ? '' : describeTypo(groupIndex + 1);
}

/** Acts only while the caret is at the end, so that a correction in the middle keeps its position. */
function spaceCodeGroups(): void {
  const { value, selectionEnd } = codeInput;
  if (selectionEnd < value.length || isKitQrCodeText(value)) return;
  codeInput.value = splitRecoveryCode(value).join(' ');
}

async function chooseBackup(input: HTMLInputElement): Promise<void> {
  const files = Array.from(input.files ?? []);
  if (files.length === 0) return;
  // Choosing the same file again must fire `change` again.
  input.value = '';
  archive = null;
  setText('backup-description', '');
  setText('backup-error', '');
  setCodeError(describeFirstTypo(codeInput.value));
  try {
    archive = await readChosenFiles(files);
    setText('backup-description', describeBackup(archive, navigator.language));
    codeInput.focus();
  } catch (error) {
    setText('backup-error', describeRecoveryError(error));
  }
}

function showProgress(completedCount: number, totalCount: number): void {
  progressBar.value = completedCount / Math.max(totalCount, 1);
}

async function openBackup(): Promise<void> {
  const problem = archive ? describeFirstTypo(codeInput.value) : 'Choose the backup first.';
  setCodeError(problem);
  if (!archive || problem) return;
  openButton.disabled = true;
  progressBar.hidden = false;
  try {
    await showReader(
      await openRecovery(portableCryptoProvider, archive, codeInput.value, showProgress),
    );
    codeInput.value = '';
  } catch (error) {
    setCodeError(describeRecoveryError(error));
  } finally {
    openButton.disabled = false;
    progressBar.hidden = true;
  }
}

setMasthead({
  title: 'Open a Kinfolio backup',
  subtitle: 'You need the backup and the printed Emergency Kit.',
});
for (const kind of ['file', 'directory']) {
  const input = getElement<HTMLInputElement>(`${kind}-input`);
  addListener(`choose-${kind}`, 'click', () => input.click());
  addListener(input.id, 'change', () => chooseBackup(input));
}
addListener('code', 'input', () => {
  spaceCodeGroups();
  setCodeError(describeFirstTypo(codeInput.value));
});
addListener('code', 'keydown', (event) => {
  if (event.key !== 'Enter') return;
  event.preventDefault();
  openButton.click();
});
addListener('code-form', 'submit', (event) => {
  event.preventDefault();
  return openBackup();
});
