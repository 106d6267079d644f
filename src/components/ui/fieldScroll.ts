import { createContext, useCallback, useRef } from 'react';
import type {
  HostInstance,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';

type RevealField = (field: HostInstance) => void;

/** Scrolls a field into the viewport of the enclosing screen or sheet. */
export const RevealFieldContext = createContext<RevealField | null>(null);

interface FieldBounds {
  top: number;
  bottom: number;
}

/** Supplies `RevealFieldContext` for a scroll view whose only child has `contentRef`. */
export function useFieldScroll<Scroller extends Pick<ScrollView, 'scrollTo'> = ScrollView>() {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const pendingFieldsRef = useRef<FieldBounds[]>([]);
  const isMotionReduced = useReducedMotion();

  const revealField = useCallback<RevealField>(
    (field) => {
      // A submit can invalidate several fields in one frame; the topmost one is revealed.
      function scrollToTopmostField() {
        const [topmost] = pendingFieldsRef.current.splice(0).sort((a, b) => a.top - b.top);
        const { offset, height } = viewportRef.current;
        if (!topmost || (topmost.top >= offset && topmost.bottom <= offset + height)) return;
        // A field taller than the viewport shows its bottom edge, where its error message is.
        const y = Math.max(
          Math.min(offset, topmost.top - spacing.sm),
          topmost.bottom + spacing.lg - height,
        );
        scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
      }

      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        pendingFieldsRef.current.push({ top, bottom: top + height });
        requestAnimationFrame(scrollToTopmostField);
      });
    },
    [isMotionReduced],
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  function handleLayout(event: LayoutChangeEvent) {
    viewportRef.current.height = event.nativeEvent.layout.height;
  }

  return { scrollRef, contentRef, revealField, handleScroll, handleLayout };
}
