import { renderHook } from '@testing-library/react-native';

import { useMaxToastClearance, useToastClearance } from '../feedback/useToastClearance';

it('reports the tallest registered clearance', () => {
  renderHook(() => useToastClearance(140));
  renderHook(() => useToastClearance(90));

  expect(renderHook(useMaxToastClearance).result.current).toBe(140);
});

it('drops the clearance of an unmounted control', () => {
  renderHook(() => useToastClearance(140)).unmount();

  expect(renderHook(useMaxToastClearance).result.current).toBe(0);
});
