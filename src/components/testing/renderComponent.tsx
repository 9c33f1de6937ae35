import { render } from '@testing-library/react-native';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeHaptics } from '../../../dev/fakes/FakeHaptics';
import { ComponentProvider } from '../ComponentProvider';

/** `views` holds the native views that `element` mounts. */
export function renderComponent(element, views = {}) {
  const appLifecycle = new FakeAppLifecycle();
  const haptics = new FakeHaptics();
  render(
    <ComponentProvider appLifecycle={appLifecycle} haptics={haptics} views={views} locale="en-GB">
      {element}
    </ComponentProvider>,
  );
  return { appLifecycle, haptics };
}
