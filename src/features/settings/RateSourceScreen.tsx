import { useState, type ReactNode } from 'react';

import { describeError, type MessagesByCode } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Row';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/toast/useToast';
import { parseRateUrlTemplate } from '../../core/money/parseRateUrlTemplate';
import { refreshRates } from '../../core/money/rateStore';
import { useAppDispatch, useAppSelector, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { updateRateSettings } from './updateRateSettings';

const URL_MESSAGES: MessagesByCode = {
  rateUrlInvalid: 'That isn’t a complete web address. Check it for spaces and typos.',
  rateUrlNotHttps: 'The address must start with https://.',
  rateUrlPlaceholder: 'Only {base} can be in curly brackets. Fill in the others, such as your key.',
  rateUrlTooLong: ({ limit }) => `The address can be at most ${limit} characters long.`,
};

export function RateSourceScreen(): ReactNode {
  const session = useSession();
  const { vault } = session;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { rateUrlTemplate, isRateRefreshEnabled } = useAppSelector((state) => state.deviceSettings);
  const [text, setText] = useState(rateUrlTemplate ?? '');
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasDefaultSource = vault.services.rateSource.isConfigured(null);

  /** A failure does not undo the save, because the device may merely be offline. */
  function checkSource(urlTemplate: string): Promise<void> {
    return refreshRates(vault, urlTemplate).then(
      () => showToast({ message: 'Rates updated from the new source', tone: 'success' }),
      () =>
        showToast({
          message: 'Saved, but the source sent no rates. Check the address and your connection.',
          tone: 'danger',
        }),
    );
  }

  async function saveSource(): Promise<void> {
    setIsSaving(true);
    try {
      const urlTemplate = parseRateUrlTemplate(text);
      await dispatch(updateRateSettings(session, { rateUrlTemplate: urlTemplate }));
      navigation.goBack();
      if (urlTemplate && isRateRefreshEnabled) void checkSource(urlTemplate);
    } catch (error) {
      setErrorMessage(describeError(error, URL_MESSAGES));
      setIsSaving(false);
    }
  }

  return (
    <FormScreen
      title="Rate source"
      hasChanges={text !== (rateUrlTemplate ?? '')}
      isSaving={isSaving}
      onClose={navigation.goBack}
      onSave={saveSource}
    >
      <Section
        footer={`Leave it empty to ${hasDefaultSource ? 'use the default source' : 'set rates by hand'}.`}
      >
        <TextField
          label="Web address"
          value={text}
          error={errorMessage}
          placeholder="https://example.com/latest/{base}"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(newText) => {
            setText(newText);
            setErrorMessage(undefined);
          }}
        />
      </Section>
      <Section label="How it works">
        <Row
          title="One request for every currency"
          subtitle="Kinfolio replaces {base} with USD and downloads the whole table, so the source can’t tell what you hold."
        />
        <Row
          title="Any source that answers in JSON"
          subtitle="Either an object with “base” and “rates”, or a list of “base”, “quote” and “rate”."
        />
      </Section>
    </FormScreen>
  );
}
