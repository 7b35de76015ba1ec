// The size that layout gave a view.
import { useState } from 'react';

/** Gives `[size, onLayout]`; the size is null until the view has room. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, onLayout];
}
