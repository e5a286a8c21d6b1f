import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';

import { formatCatches, getPatternTitle } from '@/components/workout/workout-text';
import type { WorkoutDetails } from '@/domain/workout';
import { usePersonalBest } from '@/state/workouts/use-personal-best';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

import { type DetailName, DetailSheets } from './detail-sheets';
import { WorkoutThumbnail } from './workout-thumbnail';

const TILE_SIZE = 40;

interface DetailsCardProps {
  details: WorkoutDetails;
  onChange: (changes: Partial<WorkoutDetails>) => void;
}

export function DetailsCard({ details, onChange }: DetailsCardProps): ReactNode {
  const [openDetail, setOpenDetail] = useState<DetailName | null>(null);
  const { patternNotation, handStyle, bestRunCatches, notes } = details;
  const personalBest = usePersonalBest(patternNotation, handStyle) ?? 0;
  const isPersonalBest =
    patternNotation !== null && bestRunCatches !== null && bestRunCatches >= personalBest;
  const bestRunText = bestRunCatches === null ? 'Add your catches' : formatCatches(bestRunCatches);

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<WorkoutThumbnail pattern={details} size={TILE_SIZE} />}
        title="Pattern"
        subtitle={getPatternTitle(details)}
        onPress={() => setOpenDetail('pattern')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={Trophy} size={TILE_SIZE} isHighlighted={isPersonalBest} />}
        title="Best run"
        subtitle={isPersonalBest ? `${bestRunText} · Personal best` : bestRunText}
        onPress={() => setOpenDetail('bestRun')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={NotebookPen} size={TILE_SIZE} />}
        title="Notes"
        subtitle={notes || 'Add a note'}
        onPress={() => setOpenDetail('notes')}
      />
      <DetailSheets
        openDetail={openDetail}
        details={details}
        onChange={onChange}
        onClose={() => setOpenDetail(null)}
      />
    </Card>
  );
}
