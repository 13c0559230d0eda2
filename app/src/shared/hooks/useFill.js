import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

/** Glides to a share, kept between 0 and 1. Reanimated skips the glide under reduced motion. */
export function useFill(share) {
  const fill = useSharedValue(0);
  useEffect(() => {
    // Nothing of a target of 0 is NaN.
    const bounded = Math.min(1, Math.max(0, share || 0));
    fill.set(withTiming(bounded, { duration: 500 }));
  }, [fill, share]);
  return fill;
}
