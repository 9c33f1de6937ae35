import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from './Text';

function renderAndGetMaxScale(children) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  render(<Text testID="text">{children}</Text>);
  return screen.getByTestId('text').props.maxFontSizeMultiplier;
}

test.each([
  '$9,876,543,210,987.65 due',
  'Due: 9.876.543.210.987,65\u00a0€',
  '9\u202f876\u202f543\u202f210\u202f987,65\u00a0€ due',
  '₹98,76,54,32,10,987.65 due',
])('"%s" stops growing before its amount breaks', (sentence) => {
  expect(renderAndGetMaxScale(sentence)).toBeLessThan(1.1);
});

test('an amount in nested text limits the whole sentence', () => {
  const sentence = (
    <>
      Late · <Text>$9,876,543,210,987.65</Text>
    </>
  );

  expect(renderAndGetMaxScale(sentence)).toBeLessThan(1.1);
});

test.each(['$4,961.48 due in the next 30 days', 'DE89370400440532013000', '4242 4242 4242 4242'])(
  '"%s" follows the system size without a limit',
  (sentence) => {
    expect(renderAndGetMaxScale(sentence)).toBeUndefined();
  },
);
