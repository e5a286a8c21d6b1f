import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCatches, getPatternTitle } from '@/components/workout/workout-text';
import { isPersonalBest, type Workout, type WorkoutDetails } from '@/domain/workout';
import { usePersonalBests } from '@/state/workouts/use-personal-best';
import { SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';

import { DetailRow } from './detail-row';
import { type DetailName, DetailSheets } from './detail-sheets';
import { PatternTitle } from '../pattern/pattern-title';
import { WorkoutThumbnail } from '../pattern/workout-thumbnail';

const TILE_SIZE = 40;

interface DetailsCardProps {
  workout: Workout;
  onChange: (changes: Partial<WorkoutDetails>) => void;
}

/** The editable fields of a finished workout. */
export function DetailsCard({ workout, onChange }: DetailsCardProps): ReactNode {
  const [openDetail, setOpenDetail] = useState<DetailName | null>(null);
  return (
    <Card isPadded={false}>
      <PatternRow workout={workout} onPress={() => setOpenDetail('pattern')} />
      <Divider />
      <BestRunRow workout={workout} onPress={() => setOpenDetail('bestRun')} />
      <Divider />
      <NotesRow workout={workout} onPress={() => setOpenDetail('notes')} />
      <DetailSheets
        openDetail={openDetail}
        details={workout}
        onChange={onChange}
        onClose={() => setOpenDetail(null)}
      />
    </Card>
  );
}

interface RowProps {
  workout: Workout;
  onPress: () => void;
}

function PatternRow({ workout, onPress }: RowProps): ReactNode {
  return (
    <DetailRow
      leading={<WorkoutThumbnail pattern={workout} size={TILE_SIZE} />}
      label="Pattern"
      spokenValue={getPatternTitle(workout)}
      onPress={onPress}
    >
      <PatternTitle pattern={workout} />
    </DetailRow>
  );
}

function BestRunRow({ workout, onPress }: RowProps): ReactNode {
  const { bestRunCatches } = workout;
  const isBest = isPersonalBest(usePersonalBests(), workout);
  const text = bestRunCatches === null ? 'Add your catches' : formatCatches(bestRunCatches);
  return (
    <DetailRow
      leading={<IconTile icon={Trophy} size={TILE_SIZE} isHighlighted={isBest} />}
      label="Best run"
      spokenValue={isBest ? `${text}, personal best` : text}
      onPress={onPress}
    >
      <View style={styles.bestRun}>
        {bestRunCatches === null ? (
          <Text color="accentText">{text}</Text>
        ) : (
          <Text variant="heading">{text}</Text>
        )}
        {isBest && <Badge label="Personal best" />}
      </View>
    </DetailRow>
  );
}

function NotesRow({ workout: { notes }, onPress }: RowProps): ReactNode {
  const text = notes || 'Add a note';
  return (
    <DetailRow
      leading={<IconTile icon={NotebookPen} size={TILE_SIZE} />}
      label="Notes"
      spokenValue={text}
      onPress={onPress}
    >
      <Text color={notes ? 'textPrimary' : 'accentText'}>{text}</Text>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  bestRun: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
