import assert from 'node:assert/strict';

import {
  addBankAccount,
  createFamilyThroughScreens,
  PARTNER_PROFILE_PIN,
} from '../../tools/browser/flows/family';
import { pairThroughScreens } from '../../tools/browser/flows/pairDevices';
import { testInPreview } from './testInPreview';

testInPreview(
  'a partner joins on a second device and keeps records in their own profile',
  async ({ openDevicePair }) => {
    const [owner, partner] = await openDevicePair();
    await createFamilyThroughScreens(owner);
    await pairThroughScreens(owner, partner);

    await partner.pressButton('Ravi, Partner, has a PIN');
    await partner.enterPin(PARTNER_PROFILE_PIN);
    await partner.pressTab('Safety');
    await partner.getByRole('button', /^Done, Backed up/).waitFor();

    await partner.pressTab('Home');
    await addBankAccount(partner, 'Ravi’s savings');
    await partner.pressTab('Records');
    await partner.pressButton('Bank accounts, 1 record');
    await partner.waitForText('Ravi’s savings');
    assert.equal(await partner.getByText('Maya’s savings').count(), 0);

    await owner.pressText('Family summary');
    await owner.waitForText('Ravi’s savings');
  },
);
