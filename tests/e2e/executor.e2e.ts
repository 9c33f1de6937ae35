import { fillRecoveryCode } from '../../tools/browser/flows/emergencyKit';
import { createFamilyThroughScreens } from '../../tools/browser/flows/family';
import { choosePin } from '../../tools/browser/flows/profiles';
import { testInPreview } from './testInPreview';

const NEW_VAULT_PIN = '370214';
const NEW_PROFILE_PIN = '905126';

testInPreview(
  'an executor who knows no PIN reads an account number with the kit and a backup',
  async ({ openDevice }) => {
    const owner = await openDevice();
    const recoveryCode = await createFamilyThroughScreens(owner);
    await owner.pressTab('Safety');
    await owner.pressText('Backup and export');
    const backup = await owner.getSharedFile(() => owner.pressText('Save a copy'));

    const executor = await openDevice();
    await executor.pressButton('Restore from a backup');
    await executor.chooseFile(backup, () => executor.pressButton('Choose a backup file'));
    await fillRecoveryCode(executor, recoveryCode.toLowerCase());
    await executor.pressButton('Continue');
    await executor.pressButton('Restore this backup');
    await choosePin(executor, 'Choose a new PIN', NEW_VAULT_PIN);
    await choosePin(executor, 'Choose the owner’s PIN', NEW_PROFILE_PIN);

    await executor.waitForText('Family summary');
    await executor.pressText('Maya’s savings');
    await executor.pressButton('Show Account number');
    await executor.enterPin(NEW_VAULT_PIN);
    await executor.waitForText('000123456789');

    await executor.restartApp();
    await executor.enterPin(NEW_VAULT_PIN);
    await executor.pressButton('Maya, Owner, has a PIN');
    await executor.enterPin(NEW_PROFILE_PIN);
    await executor.getByRole('tab', 'Home').waitFor();
  },
);
