import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { INVISIBLE_STYLE } from '@/src/device/invisibleStyle';
import { layout } from '@/src/theme/layout';

interface DoubleBufferProps {
  value: string;
  /** Fills the back buffer before its first use, so that its views exist and only need updating. */
  warmUpValue?: string;
  delayMs: number;
  renderContent(value: string): ReactNode;
}

/**
 * Shows the content for `value` once it has not changed for `delayMs`. During the delay the content
 * is rendered and laid out in an invisible back buffer, so that showing it takes one frame.
 */
export function DoubleBuffer({ value, warmUpValue, delayMs, renderContent }: DoubleBufferProps) {
  const [bufferValues, setBufferValues] = useState([value]);
  const [frontIndex, setFrontIndex] = useState(0);
  const frontValue = bufferValues[frontIndex] ?? value;

  useEffect(() => {
    if (value === frontValue) return;
    const fillBackBuffer = () =>
      setBufferValues(frontIndex === 0 ? [frontValue, value] : [value, frontValue]);
    // A task of its own, so that the input which changed `value` is handled first.
    const renderTimer = setTimeout(fillBackBuffer);
    const swapTimer = setTimeout(() => {
      // With no delay, Android may run this timer before the other.
      fillBackBuffer();
      setFrontIndex(1 - frontIndex);
    }, delayMs);
    return () => {
      clearTimeout(renderTimer);
      clearTimeout(swapTimer);
    };
  }, [value, frontIndex, frontValue, delayMs]);

  return (
    <View style={layout.fill}>
      {[bufferValues[0], bufferValues[1] ?? warmUpValue].map((bufferValue, index) => (
        <View
          key={index}
          // Otherwise React Native would flatten the visible buffer, and reparent both at each swap.
          collapsable={false}
          aria-hidden={index !== frontIndex}
          style={[StyleSheet.absoluteFill, index !== frontIndex && INVISIBLE_STYLE]}
        >
          {bufferValue !== undefined && renderContent(bufferValue)}
        </View>
      ))}
    </View>
  );
}
