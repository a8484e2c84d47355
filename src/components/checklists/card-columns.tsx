import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

interface CardColumnsProps {
  minColumnWidth: number;
  children: ReactElement[];
}

/** Deals cards from left to right into as many columns as fit. */
export function CardColumns({ minColumnWidth, children }: CardColumnsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(width / minColumnWidth));
  return (
    <View
      className="flex-row gap-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-3">
          {children.filter((_child, index) => index % columnCount === columnIndex)}
        </View>
      ))}
    </View>
  );
}
