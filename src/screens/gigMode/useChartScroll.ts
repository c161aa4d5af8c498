import {useEffect, useRef, useState} from 'react';
import type {RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  getAutoScrollDistance,
  getAutoScrollStep,
  getMaxOffset,
  getPageOffset,
} from '../../domain/gigMode';
import type {Direction, ScrollMetrics} from '../../domain/gigMode';

/** Auto-scroll moves by fractions of a point, which a scroll event's rounded offset must not undo. */
const ROUNDING_TOLERANCE = 2;

export interface ChartScroll {
  /** For a ScrollView that is remounted for each pageKey. */
  scrollViewProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
  isAutoScrolling: boolean;
  toggleAutoScroll(): void;
  /** Returns false when the chart is already at its edge in direction. */
  turnPage(direction: Direction): boolean;
}

/** Scrolls the chart of pageKey by pedal and by time. A new pageKey starts at the top, without auto-scroll. */
export function useChartScroll(pageKey: string, durationSec: number): ChartScroll {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({offset: 0, viewportHeight: 0, contentHeight: 0}).current;
  const isDragging = useRef(false);
  const [autoScrolledPageKey, setAutoScrolledPageKey] = useState<string>();
  const isAutoScrolling = autoScrolledPageKey === pageKey;

  useEffect(() => {
    metrics.offset = 0;
    isDragging.current = false;
    setAutoScrolledPageKey(undefined);
  }, [metrics, pageKey]);

  useEffect(() => {
    if (!isAutoScrolling) {
      return;
    }
    const startMs = Date.now();
    let previousMs = 0;
    let pendingDistance = 0;
    let frameId = requestAnimationFrame(function advanceChart() {
      const elapsedMs = Date.now() - startMs;
      pendingDistance = isDragging.current
        ? 0
        : pendingDistance + getAutoScrollDistance(metrics, durationSec, previousMs, elapsedMs);
      previousMs = elapsedMs;
      if (pendingDistance > (isMotionReduced ? getAutoScrollStep(metrics) : 0)) {
        metrics.offset = Math.min(metrics.offset + pendingDistance, getMaxOffset(metrics));
        pendingDistance = 0;
        scrollView.current?.scrollTo({y: metrics.offset, animated: false});
      }
      if (metrics.offset < getMaxOffset(metrics)) {
        frameId = requestAnimationFrame(advanceChart);
      } else {
        setAutoScrolledPageKey(undefined);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAutoScrolling, isMotionReduced, durationSec, metrics]);

  return {
    isAutoScrolling,
    toggleAutoScroll: () => setAutoScrolledPageKey(isAutoScrolling ? undefined : pageKey),
    turnPage(direction) {
      const offset = getPageOffset(metrics, direction);
      if (offset !== null) {
        metrics.offset = offset;
        // Auto-scroll's next frame would cancel an animation.
        scrollView.current?.scrollTo({y: offset, animated: !isAutoScrolling && !isMotionReduced});
      }
      return offset !== null;
    },
    scrollViewProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onLayout({nativeEvent}) {
        metrics.viewportHeight = nativeEvent.layout.height;
      },
      onContentSizeChange(_width, height) {
        metrics.contentHeight = height;
      },
      onScroll({nativeEvent: {contentOffset}}) {
        if (Math.abs(contentOffset.y - metrics.offset) > ROUNDING_TOLERANCE) {
          metrics.offset = contentOffset.y;
        }
      },
      onScrollBeginDrag() {
        isDragging.current = true;
      },
      onScrollEndDrag() {
        isDragging.current = false;
      },
    },
  };
}
