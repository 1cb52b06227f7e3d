import {cleanup, render, renderHook} from '@testing-library/react';
import {Text as NativeText, useWindowDimensions} from 'react-native';
import {afterEach, expect, it, vi} from 'vitest';
import {Text} from '../../app/ui/Text';
import {Pinned, Unpinned, useLargeText} from '../../app/ui/textSize';

// A browser has no text size setting, so these stand in for the phone's.
vi.mock('react-native', async original => ({
  ...(await original()),
  Text: vi.fn(),
  useWindowDimensions: vi.fn(),
}));

afterEach(cleanup);

const PLACES = {
  'a screen': ({children}) => children,
  'a header': Pinned,
  'a sheet opened from a header': ({children}) => (
    <Pinned>
      <Unpinned>{children}</Unpinned>
    </Pinned>
  ),
};

it.each([
  ['body', 'a screen', 2],
  ['display', 'a screen', 1.2],
  ['body', 'a header', 1.35],
  ['body', 'a sheet opened from a header', 2],
])('lets %s text in %s grow %d times', (variant, place, growth) => {
  render(<Text variant={variant}>Teapot</Text>, {wrapper: PLACES[place]});
  expect(NativeText.mock.lastCall[0].maxFontSizeMultiplier).toBe(growth);
});

it.each([
  [1, 'a screen', false],
  [1.353, 'a screen', false],
  [1.786, 'a screen', true],
  [3.571, 'a header', false],
])('at a scale of %d, stacks what is in %s: %s', (fontScale, place, stacks) => {
  useWindowDimensions.mockReturnValue({fontScale});
  const {result} = renderHook(useLargeText, {wrapper: PLACES[place]});
  expect(result.current).toBe(stacks);
});
