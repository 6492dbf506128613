import { useState } from 'react';

/** A shorter absence keeps the scroll position that the user chose. */
const MIN_JUMP_MIN = 30;

/** Counts the large changes of `nowMin` between two renders, such as after a resume or a time zone change. */
export function useTimeJumpCount(nowMin: number | undefined): number {
  const [state, setState] = useState({ nowMin, jumpCount: 0 });
  if (nowMin !== state.nowMin) {
    const isJump = nowMin !== undefined && Math.abs(nowMin - (state.nowMin ?? nowMin)) >= MIN_JUMP_MIN;
    setState({ nowMin, jumpCount: isJump ? state.jumpCount + 1 : state.jumpCount });
  }
  return state.jumpCount;
}
