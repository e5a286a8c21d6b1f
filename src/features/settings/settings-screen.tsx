import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { AppVersion } from './app-version';
import { DataSection } from './data-section';
import { DefaultsSection } from './defaults-section';
import { ProSection } from './pro-section';
import { WidgetsSection } from './widgets-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab>
      <ScreenScrollView>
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
