import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { PatternThumbnail } from '@/components/pattern-thumbnail';
import type { WorkoutPattern } from '@/domain/workout';
import { IconTile } from '@/ui/icon-tile';

import { useDrawablePattern } from './use-drawable-pattern';

interface WorkoutThumbnailProps {
  pattern: WorkoutPattern;
  size: number;
}

export function WorkoutThumbnail({ pattern, size }: WorkoutThumbnailProps): ReactNode {
  const drawablePattern = useDrawablePattern(pattern);
  if (!drawablePattern) return <IconTile icon={Timer} size={size} />;
  const { siteswap, settings } = drawablePattern;
  return <PatternThumbnail notation={siteswap.notation} settings={settings} size={size} />;
}
