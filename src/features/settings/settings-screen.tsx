import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { AppVersion } from './app-version';
import { DataSection } from './data-section';
import { DefaultsSection } from './defaults-section';
import { ProSection } from './pro-section';
import { WidgetsSection } from './widgets-section';

export function SettingsScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen isTab>
      <ScreenScrollView ref={scrollRef}>
        <SectionHeader variant="largeTitle" title="Settings" />
        <ProSection />
        <DefaultsSection />
        <WidgetsSection />
        <DataSection />
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}
