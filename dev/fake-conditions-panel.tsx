import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import type { DevServices } from './dev-services';
import { listFakeConditions } from './fake-conditions';

interface FakeConditionsPanelProps {
  services: DevServices;
  onRelaunch: () => void;
  onClose: () => void;
}

export function FakeConditionsPanel({
  services,
  onRelaunch,
  onClose,
}: FakeConditionsPanelProps): ReactNode {
  const [conditions, setConditions] = useState(() => listFakeConditions(services));

  function applyOption(selectOption: () => void): void {
    selectOption();
    setConditions(listFakeConditions(services));
  }

  return (
    <Screen>
      <NavigationBar title="Development controls" onBack={onClose} />
      <ScreenScrollView>
        {conditions.map(({ label, options }) => (
          <Card key={label}>
            <Text variant="bodyStrong">{label}</Text>
            <View style={styles.options}>
              {options.map(({ selectOption, ...chipProps }) => (
                <Chip
                  key={chipProps.label}
                  onPress={() => applyOption(selectOption)}
                  {...chipProps}
                />
              ))}
            </View>
          </Card>
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Relaunch with these conditions" onPress={onRelaunch} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
