import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import {
  INVISIBLE_STYLE,
  OPACITY_LAYER_STYLE,
  TRANSPARENT_STYLE,
} from '@/src/device/invisibleStyle';
import { layout } from '@/src/theme/layout';

/** A commit reaches the screen a frame later at the earliest. */
const DISPLAY_LATENCY_MS = 16;
/** By this time after a swap, its frame has been drawn. */
const SWAP_SETTLE_MS = 100;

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
  // React renders a store's change in a microtask, whereas `useState` would queue behind other tasks.
  const [store] = useState(() =>
    createStore(() => ({ bufferValues: [value], frontIndex: 0, isSwapping: false })),
  );
  const { bufferValues, frontIndex, isSwapping } = useStore(store);
  const frontValue = bufferValues[frontIndex] ?? value;
  const backStyle = isSwapping ? TRANSPARENT_STYLE : INVISIBLE_STYLE;

  useEffect(() => {
    if (value === frontValue) return;
    const swapTime = performance.now() + delayMs;
    const nextValues = frontIndex === 0 ? [frontValue, value] : [value, frontValue];
    const swapBuffers = () =>
      store.setState({ bufferValues: nextValues, frontIndex: 1 - frontIndex });
    const fillBackBuffer = () => {
      store.setState({ bufferValues: nextValues, isSwapping: true });
      // When rendering has used up the delay, the swap joins the same frame.
      queueMicrotask(() => {
        if (performance.now() + DISPLAY_LATENCY_MS >= swapTime) swapBuffers();
      });
    };
    // A task of its own, so that the input which changed `value` is handled first.
    const renderTimer = setTimeout(fillBackBuffer);
    const swapTimer = setTimeout(swapBuffers, delayMs);
    return () => {
      clearTimeout(renderTimer);
      clearTimeout(swapTimer);
    };
  }, [store, value, frontIndex, frontValue, delayMs]);

  useEffect(() => {
    if (!isSwapping || value !== frontValue) return;
    const timer = setTimeout(() => store.setState({ isSwapping: false }), SWAP_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [store, isSwapping, value, frontValue]);

  return (
    <View style={layout.fill}>
      {[bufferValues[0], bufferValues[1] ?? warmUpValue].map((bufferValue, index) => (
        <View
          key={index}
          // Otherwise React Native would flatten the visible buffer, and reparent both at each swap.
          collapsable={false}
          aria-hidden={index !== frontIndex}
          style={[StyleSheet.absoluteFill, OPACITY_LAYER_STYLE, index !== frontIndex && backStyle]}
        >
          {bufferValue !== undefined && renderContent(bufferValue)}
        </View>
      ))}
    </View>
  );
}
