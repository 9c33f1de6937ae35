import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { CountryField } from './CountryField';

test.each([
  ['UK', 'GB'],
  ['usa', 'US'],
  ['UAE', 'AE'],
  ['Holland', 'NL'],
])('the first match for %s is %s', async (query, expectedCode) => {
  const onChange = jest.fn();
  renderComponent(<CountryField value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: /^Country/ }));
  fireEvent.changeText(await screen.findByLabelText('Search countries'), query);
  const [firstMatch] = await screen.findAllByRole('radio');
  fireEvent.press(firstMatch);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
