import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { listAuditEvents } from '../../core/audit/auditLog';
import { deleteProfile } from '../../core/profiles/manageProfiles';
import { describeAuditEvent } from './describeAuditEvent';

test('the owner sees the name of a deleted profile', async () => {
  const { session, memberId } = await createFamilyVault();
  await deleteProfile(session, memberId);
  const event = (await listAuditEvents(session)).find(({ type }) => type === 'profileDeleted');
  expect(describeAuditEvent(session, event)).toMatchObject({
    title: 'Ravi’s profile deleted',
    origin: 'Maya',
  });
});

test('a member sees no other profile’s name', async () => {
  const { session, openMember } = await createFamilyVault();
  const event = (await listAuditEvents(session)).find(({ type }) => type === 'profilePinChanged');
  expect(describeAuditEvent(await openMember(), event)).toMatchObject({
    title: 'A profile PIN changed',
    origin: '',
  });
});

test('a type from a newer version has a general title', async () => {
  const { session } = await createFamilyVault();
  const [event] = await listAuditEvents(session);
  expect(describeAuditEvent(session, { ...event, type: 'future' }).title).toBe('Other activity');
});
