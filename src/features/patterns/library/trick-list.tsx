import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Trick } from '@/domain/library';
import { CardSegment } from '@/ui/card';

import { TrickRow } from './trick-row';

export function TrickList({ tricks }: { tricks: readonly Trick[] }): ReactNode {
  return (
    <View>
      {tricks.map((trick, index) => (
        <CardSegment key={trick.id} isFirst={index === 0} isLast={index === tricks.length - 1}>
          <TrickRow trick={trick} />
        </CardSegment>
      ))}
    </View>
  );
}
