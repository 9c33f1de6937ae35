import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { BACKUP_MESSAGES } from '../../components/backupMessages';
import { Banner } from '../../components/Banner';
import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeError } from '../../components/describeError';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { ProgressRow } from '../../components/ProgressRow';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { StatusHeader } from '../../components/StatusHeader';
import { ToggleRow } from '../../components/ToggleRow';
import {
  clearBackupLocation,
  setBackupLocation,
  setLocationOffDevice,
} from '../../core/backup/backupLocation';
import type { BackupStatus } from '../../core/backup/backupStatus';
import { MAX_OUTSIDE_COPY_COUNT } from '../../core/backup/outsideCopy';
import { runDueBackups } from '../../core/backup/runBackups';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { authenticateUser } from '../../state/authentication';
import { useBackupStatus } from '../../state/backupHooks';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useProgress } from '../../state/useProgress';

const LOCATION_MESSAGES = {
  ...BACKUP_MESSAGES,
  locationUnavailable: 'Kinfolio couldn’t write to that folder. Choose it again, or pick another.',
  verificationFailed: 'That folder didn’t store the backup correctly. Pick another one.',
};

const BENEFITS = [
  {
    icon: Cloud,
    accent: 'blue',
    title: 'Any folder you choose',
    subtitle: 'Best in a cloud drive, not on this device.',
  },
  {
    icon: Lock,
    accent: 'indigo',
    title: 'Always encrypted',
    subtitle: 'Nobody can read it without your code.',
  },
  {
    icon: RefreshCw,
    accent: 'teal',
    title: 'Kept up to date',
    subtitle: `Updated after your changes. The newest ${MAX_OUTSIDE_COPY_COUNT} stay.`,
  },
] as const;

function LocationSummary({ name, status }: { name: string; status: BackupStatus }): ReactNode {
  const nowMs = useNow();
  const { outsideCopy, failures } = status;
  const lastCopy = outsideCopy
    ? `Last copy saved and checked ${formatTimeAgo(outsideCopy.createdAt, nowMs)}.`
    : 'No copy has been saved yet.';
  return failures.location ? (
    <StatusHeader
      icon={TriangleAlert}
      tone="danger"
      title={`${name} stopped working`}
      message={lastCopy}
    />
  ) : (
    <StatusHeader icon={Check} tone="success" title={name} message={lastCopy} />
  );
}

export function BackupLocationScreen({ route }: ScreenProps<'BackupLocation'>): ReactNode {
  const { isOnboarding } = route.params;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { vault } = useSession();
  const status = useBackupStatus();
  const { fraction, runWithProgress } = useProgress();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const [hasChosenDirectory, setHasChosenDirectory] = useState(false);
  const location = status?.location;
  const isBroken = !!location && status.failures.location !== null;
  const isBusy = fraction !== null;

  async function runAction(action: () => Promise<void>): Promise<void> {
    setErrorMessage(undefined);
    await action().catch((error) => setErrorMessage(describeError(error, LOCATION_MESSAGES)));
  }

  async function authorizeChange(): Promise<boolean> {
    return (
      isOnboarding ||
      dispatch(authenticateUser('change the backup location', { requiresPin: true }))
    );
  }

  async function chooseDirectory(): Promise<void> {
    if (!(await authorizeChange())) return;
    const directory = await vault.services.externalStorage.pickDirectory();
    if (!directory) return;
    await runWithProgress((onProgress) => setBackupLocation(vault, directory, onProgress));
    setHasChosenDirectory(true);
  }

  async function setOffDevice(isOffDevice: boolean): Promise<void> {
    // Choosing the directory already took the PIN during this visit.
    if (hasChosenDirectory || (await authorizeChange()))
      await setLocationOffDevice(vault, isOffDevice);
  }

  async function stopCopying(): Promise<void> {
    setIsConfirmingStop(false);
    if (await authorizeChange()) await clearBackupLocation(vault);
  }

  function finishOnboarding(): void {
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  const needsDirectory = !location || isBroken;
  const footer = (
    <>
      {isOnboarding && !needsDirectory && (
        <Button label="Done" isDisabled={isBusy} onPress={finishOnboarding} />
      )}
      <Button
        label={location ? 'Choose another folder' : 'Choose a folder'}
        variant={needsDirectory ? 'filled' : 'tonal'}
        isLoading={isBusy}
        onPress={() => runAction(chooseDirectory)}
      />
      {isOnboarding && needsDirectory && (
        <Button label="Not now" variant="text" isDisabled={isBusy} onPress={finishOnboarding} />
      )}
      {!isOnboarding && location && (
        <Button
          label="Stop copying there"
          variant="dangerText"
          isDisabled={isBusy}
          onPress={() => setIsConfirmingStop(true)}
        />
      )}
    </>
  );

  return (
    <FlowScreen
      step={isOnboarding ? getOnboardingStep('backupLocation') : undefined}
      onBack={isOnboarding ? undefined : navigation.goBack}
      title={location && !isOnboarding ? 'Backup location' : 'Keep a copy off this device'}
      message={
        location
          ? 'Kinfolio keeps encrypted backups in this folder, for your recovery code to open.'
          : 'Lose this device and its backups go with it. The recovery code is no use without one.'
      }
      footer={footer}
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isBusy && (
        <Card>
          <ProgressRow label="Saving and checking a copy" fraction={fraction} />
        </Card>
      )}
      {location ? (
        <Section footer="Kinfolio can’t tell where a folder really is, so it asks you.">
          <LocationSummary name={location.name} status={status} />
          {isBroken && (
            <Row
              title="Try again"
              titleColor="brand"
              isTitleStrong
              onPress={() => runAction(() => runDueBackups(vault, { includesOutsideCopy: true }))}
            />
          )}
          <ToggleRow
            title="This folder is off this device"
            subtitle="In the cloud, or on another device"
            isOn={location.isOffDevice}
            isDisabled={isBusy}
            onChange={(isOn) => runAction(() => setOffDevice(isOn))}
          />
        </Section>
      ) : (
        <BenefitList benefits={BENEFITS} />
      )}
      {location && hasChosenDirectory && (
        <Banner
          tone="brand"
          icon={PenLine}
          title="Write this folder on your Emergency Kit."
          message={`Under “Where the backup is”, put “${location.name}” and how to get into it.`}
        />
      )}
      {location && !location.isOffDevice && (
        <Banner
          tone="warning"
          message="A folder on this device doesn’t survive losing the device."
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmingStop}
        onClose={() => setIsConfirmingStop(false)}
        title="Stop copying backups?"
        message="The copies already in the folder stay, but they won’t get your later changes."
        confirmLabel="Stop copying"
        onConfirm={() => runAction(stopCopying)}
      />
    </FlowScreen>
  );
}
