import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../hooks/useDoubleTapGuard';

/** Covers its parent for `DOUBLE_TAP_MS`, to absorb the second half of the tap that mounted it. */
export function DoubleTapOverlay() {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A view that draws nothing would otherwise be flattened away, and receive no touches.
  return hasElapsed ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
