import type { ReactNode } from 'react';

import type { ObjectType } from '@/domain/simulation';
import { SegmentedControl } from '@/ui/segmented-control';

const OPTIONS = [
  { value: 'ball', label: 'Balls' },
  { value: 'club', label: 'Clubs' },
  { value: 'ring', label: 'Rings' },
] as const;

interface ObjectTypeControlProps {
  value: ObjectType;
  onChange: (value: ObjectType) => void;
}

export function ObjectTypeControl(props: ObjectTypeControlProps): ReactNode {
  return <SegmentedControl label="Object type" options={OPTIONS} {...props} />;
}
