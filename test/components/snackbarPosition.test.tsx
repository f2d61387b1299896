import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useSnackbarPosition } from '../../src/components/overlay/useSnackbarPosition';
import { SIZE, SPACING } from '../../src/config/layout';
import { OverlayProvider, type OverlayState, useOverlays } from '../../src/context/OverlayContext';

const BUTTON_LAYOUT = { y: 700, width: 56, height: 56 };

function getPosition(state: Partial<OverlayState>, sheetFooterHeight?: number) {
  Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } });
  const { result } = renderHook(
    () => ({ store: useOverlays().store, position: useSnackbarPosition(sheetFooterHeight) }),
    { wrapper: OverlayProvider },
  );
  act(() => result.current.store.setState(state));
  return result.current.position;
}

it('is at the bottom edge of a screen with no tab bar', () => {
  expect(getPosition({ tabBarCount: 0 }).bottom).toBe(0);
});

it('ends before a floating button that leaves enough width', () => {
  const position = getPosition({ tabBarCount: 1, floatingButton: { ...BUTTON_LAYOUT, x: 388 } });

  expect(position.bottom).toBe(SIZE.tabBar);
  expect(SPACING.lg + position.maxWidth).toBeLessThan(388);
});

it('is above a floating button that leaves too little width', () => {
  const position = getPosition({ tabBarCount: 1, floatingButton: { ...BUTTON_LAYOUT, x: 220 } });

  expect(position.bottom).toBeGreaterThan(SIZE.tabBar + BUTTON_LAYOUT.height);
});

it('is above the footer of an open sheet', () => {
  expect(getPosition({ tabBarCount: 1 }, 76).bottom).toBe(76);
});
