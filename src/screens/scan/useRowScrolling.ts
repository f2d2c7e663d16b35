import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls to a row by its id. The list's content view takes `contentRef`. */
export function useRowScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowViews = useRef(new Map<string, View | null>());
  return {
    scrollViewRef,
    contentRef,
    registerRow: (rowId: string, view: View | null) => void rowViews.current.set(rowId, view),
    scrollToRow(rowId: string): void {
      if (contentRef.current) {
        rowViews.current
          .get(rowId)
          ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
      }
    },
  };
}
