import { render } from '@testing-library/react-native';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeHaptics } from '../../../dev/fakes/FakeHaptics';
import { ComponentProvider } from '../ComponentProvider';

/** Renders without native views, for components that mount none. */
export function renderComponent(element) {
  const appLifecycle = new FakeAppLifecycle();
  const haptics = new FakeHaptics();
  render(
    <ComponentProvider appLifecycle={appLifecycle} haptics={haptics} views={{}} locale="en-GB">
      {element}
    </ComponentProvider>,
  );
  return { appLifecycle, haptics };
}
