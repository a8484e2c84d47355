import type { ReactElement } from 'react';
import { View } from 'react-native';

interface CardGridProps {
  columnCount: number;
  /** Keyed cards, in reading order. */
  children: ReactElement[];
}

export function CardGrid({ columnCount, children }: CardGridProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {children.map((card) => (
        <View key={card.key} className="p-1" style={{ width: `${100 / columnCount}%` }}>
          {card}
        </View>
      ))}
    </View>
  );
}
