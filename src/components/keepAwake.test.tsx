import { screen } from '@testing-library/react-native';

import { ProgressBar } from './ProgressBar';
import { ProgressRow } from './ProgressRow';
import { QrCode } from './QrCode';
import { renderComponent } from './testing/renderComponent';

describe.each([
  { description: 'running work', element: <ProgressRow label="Restoring" fraction={0.5} /> },
  {
    description: 'a QR code',
    element: <QrCode text="code" accessibilityLabel="Pairing QR code" />,
  },
])('$description', ({ element }) => {
  test('keeps the screen awake', () => {
    const { appLifecycle } = renderComponent(element);

    expect(appLifecycle.isScreenKeptAwake).toBe(true);
  });

  test('restores the screen timeout on unmount', () => {
    const { appLifecycle } = renderComponent(element);

    screen.unmount();

    expect(appLifecycle.isScreenKeptAwake).toBe(false);
  });
});

test('a meter does not keep the screen awake', () => {
  const { appLifecycle } = renderComponent(
    <ProgressBar fraction={0.5} accessibilityLabel="Used" />,
  );

  expect(appLifecycle.isScreenKeptAwake).toBe(false);
});
