import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { NavigationBar } from '@/ui/navigation-bar';
import { CONTENT_COLUMN_STYLE, Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ExamplePlayer } from './example-player';
import { GUIDE_SECTIONS } from './guide-sections';
import { ThrowHeightChart } from './throw-height-chart';

const SCENE_HEIGHT_RATIO = 0.27;
/** At 100% text size. In a shorter window, the pinned controls leave too little space for the text. */
const MIN_FULL_PLAYER_WINDOW_HEIGHT = 640;

export function SiteswapGuideScreen(): ReactNode {
  const [playingNotation, setPlayingNotation] = useState('531');
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen>
      <NavigationBar title="Siteswap guide" />
      <View style={styles.player}>
        <ExamplePlayer
          notation={playingNotation}
          handStyle="normal"
          emphasis="notation"
          sceneHeight={Math.round(height * SCENE_HEIGHT_RATIO)}
          isCompact={height < MIN_FULL_PLAYER_WINDOW_HEIGHT * fontScale}
        />
      </View>
      <ScreenScrollView reachesBottomEdge contentContainerStyle={styles.sections}>
        {GUIDE_SECTIONS.map(({ title, text, hasThrowHeightChart, examples }) => (
          <Card key={title}>
            <View style={styles.labels}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text color="textSecondary">{text}</Text>
            </View>
            {hasThrowHeightChart && <ThrowHeightChart />}
            <View style={styles.examples}>
              {examples.map(({ notation, label }) => (
                <Chip
                  key={notation}
                  label={`${notation} · ${label}`}
                  accessibilityLabel={`Play ${notation}: ${label}`}
                  isSelected={notation === playingNotation}
                  onPress={() => setPlayingNotation(notation)}
                />
              ))}
            </View>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { ...CONTENT_COLUMN_STYLE, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  sections: { paddingTop: 0 },
  labels: { gap: SPACING.xs },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
