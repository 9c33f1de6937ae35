import { NavigationContainer } from '@react-navigation/native';
import { renderHook, waitFor } from '@testing-library/react-native';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { RuntimeContext } from './hooks';
import { useComputation } from './useComputation';

const services = { clock: new FakeClock({ timeMs: 0 }) };

/** Each pause follows a whole frame of work. */
function createCompute(result: string, pauseCount: number) {
  return function* () {
    for (let index = 0; index < pauseCount; index++) {
      services.clock.advanceTime(16);
      yield;
    }
    return result;
  };
}

function renderComputation(initialProps) {
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ services }}>
      <NavigationContainer>{children}</NavigationContainer>
    </RuntimeContext>
  );
  return renderHook(({ compute }) => useComputation(compute), { wrapper, initialProps });
}

test('short work has its result in the same render', () => {
  const { result, rerender } = renderComputation({ compute: createCompute('first', 0) });

  rerender({ compute: createCompute('second', 0) });

  expect(result.current).toEqual({ data: 'second', isPending: false });
});

test('an earlier result is marked as pending during long work', () => {
  const { result, rerender } = renderComputation({ compute: createCompute('first', 0) });

  rerender({ compute: createCompute('second', 3) });

  expect(result.current).toEqual({ data: 'first', isPending: true });
});

test('long work that has been replaced never gives the result', async () => {
  const { result, rerender } = renderComputation({ compute: createCompute('replaced', 2) });

  rerender({ compute: createCompute('current', 4) });

  await waitFor(() => expect(result.current.data).toBeDefined());
  expect(result.current).toEqual({ data: 'current', isPending: false });
});
