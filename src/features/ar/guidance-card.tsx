import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Guidance } from './guidance';

const ICON_TILE_SIZE = 44;
/** The card cannot scroll, and must leave the room visible. */
const MAX_FONT_SCALE = 1.5;

const CONTENT: Record<Guidance, { icon: LucideIcon; title: string; message: string }> = {
  scanning: {
    icon: ScanLine,
    title: 'Find a table or the floor',
    message: 'Point the camera at it and move slowly from side to side.',
  },
  'no-surface': {
    icon: ScanSearch,
    title: 'No surface found yet',
    message: 'Try a well-lit spot with some texture, like wood or a rug.',
  },
  placing: {
    icon: Pointer,
    title: 'Tap to place the juggler',
    message: 'Choose any spot on a highlighted surface.',
  },
  preparing: {
    icon: Hourglass,
    title: 'The juggler is warming up',
    message: 'A long pattern takes a few seconds.',
  },
  'excessive-motion': {
    icon: Turtle,
    title: 'Move more slowly',
    message: 'The camera cannot keep up.',
  },
  'insufficient-features': {
    icon: Lightbulb,
    title: 'The camera cannot see enough',
    message: 'Turn on a light, or point at something with more detail.',
  },
  'tracking-lost': {
    icon: LocateOff,
    title: 'Lost track of the room',
    message: 'Point the camera back at the spot where you started.',
  },
  'model-failed': {
    icon: CircleAlert,
    title: 'The juggler could not be loaded',
    message: 'If this keeps happening, free some storage on your phone.',
  },
};

interface GuidanceCardProps {
  guidance: Guidance;
  onRetry: () => void;
}

export function GuidanceCard({ guidance, onRetry }: GuidanceCardProps): ReactNode {
  const { icon, title, message } = CONTENT[guidance];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} size={ICON_TILE_SIZE} isHighlighted={guidance === 'placing'} />
        <View accessible role="status" style={styles.labels}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </Text>
        </View>
      </View>
      {guidance === 'model-failed' && <Button label="Try again" onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
