import { render } from '@testing-library/react-native';

import { FakeHaptics } from '../../../dev/fakes/FakeHaptics';
import { ComponentProvider } from '../ComponentProvider';

/** Renders without native views, for components that mount none. */
export function renderComponent(element) {
  const haptics = new FakeHaptics();
  render(
    <ComponentProvider haptics={haptics} views={{}} locale="en-GB">
      {element}
    </ComponentProvider>,
  );
  return { haptics };
}
