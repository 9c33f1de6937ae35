import { act, renderHook } from '@testing-library/react-native';

import { useProgress } from './useProgress';

function startOperation() {
  const { result } = renderHook(useProgress);
  const operation = {};
  act(() => {
    void result.current.runWithProgress((onProgress) => {
      operation.reportProgress = (...counts) => act(() => onProgress(...counts));
      return new Promise((resolve) => (operation.finish = () => act(async () => resolve())));
    });
  });
  return { result, ...operation };
}

test.each([
  { completedCount: 2, totalCount: 3, expectedFraction: 0.66 },
  { completedCount: 0, totalCount: 0, expectedFraction: 0 },
])(
  '$completedCount of $totalCount is $expectedFraction',
  ({ completedCount, totalCount, expectedFraction }) => {
    const { result, reportProgress } = startOperation();

    reportProgress(completedCount, totalCount);

    expect(result.current.fraction).toBe(expectedFraction);
  },
);

test('a report after the operation has settled is ignored', async () => {
  const { result, reportProgress, finish } = startOperation();
  await finish();

  reportProgress(1, 2);

  expect(result.current.fraction).toBeNull();
});
