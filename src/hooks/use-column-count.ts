import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ColumnCount {
  columnCount: number;
  /** Pass it to the view that holds the columns. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Counts the columns of at least `minColumnWidth` that fit a view. One until it is measured. */
export function useColumnCount(minColumnWidth: number): ColumnCount {
  const [columnCount, setColumnCount] = useState(1);
  return {
    columnCount,
    onLayout: ({ nativeEvent }) =>
      setColumnCount(Math.max(1, Math.floor(nativeEvent.layout.width / minColumnWidth))),
  };
}
