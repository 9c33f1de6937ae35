import { render } from '@testing-library/react-native';
import { View } from 'react-native';

import { FakeHaptics } from '../../../dev/fakes/FakeHaptics';
import { ComponentProvider } from '../ComponentProvider';

const EMPTY_VIEWS = { CameraView: View, DatePicker: View, PdfView: View, ImageView: View };

export function renderComponent(element) {
  const haptics = new FakeHaptics();
  function Wrapper({ children }) {
    return (
      <ComponentProvider haptics={haptics} views={EMPTY_VIEWS} locale="en-GB">
        {children}
      </ComponentProvider>
    );
  }
  render(element, { wrapper: Wrapper });
  return { haptics };
}
