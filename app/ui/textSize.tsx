import {createContext, use, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

const FULL_GROWTH = 2;
export const PINNED_GROWTH = 1.35;

/** Between iOS's ordinary text sizes and its accessibility sizes. */
const LARGE_FROM = 1.5;

const MostGrowth = createContext(FULL_GROWTH);

/** For what never scrolls away. Its text grows less, which leaves room for the content. */
export function Pinned({children}: {children: ReactNode}) {
  return <MostGrowth value={PINNED_GROWTH}>{children}</MostGrowth>;
}

/** For a sheet's content, which scrolls even if a pinned bar opened it. */
export function Unpinned({children}: {children: ReactNode}) {
  return <MostGrowth value={FULL_GROWTH}>{children}</MostGrowth>;
}

/** How many times its own size text may become here. */
export function useMostGrowth(): number {
  return use(MostGrowth);
}

/** Whether text here is too large for things to share a line. */
export function useLargeText(): boolean {
  const {fontScale} = useWindowDimensions();
  return Math.min(fontScale, useMostGrowth()) > LARGE_FROM;
}
