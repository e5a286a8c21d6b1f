import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';

import { decodeLinkIntakeText } from '@/components/link-intake-href';
import { decodePatternLink, type LinkError } from '@/domain/sharing';
import { Button } from '@/ui/button';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';

import { describeLinkError } from './link-text';
import { SharedPatternPreview } from './shared-pattern-preview';

export function LinkIntakeScreen(): ReactNode {
  const parameter = String(useLocalSearchParams().text ?? '');
  const result = useMemo(() => decodePatternLink(decodeLinkIntakeText(parameter)), [parameter]);
  return (
    <Screen>
      <NavigationBar title="Shared pattern" backIcon={X} backLabel="Close" />
      {result.ok ? (
        <SharedPatternPreview
          key={parameter}
          pattern={result.pattern}
          omittedKeys={result.omittedKeys}
        />
      ) : (
        <UnreadableLink error={result.error} />
      )}
    </Screen>
  );
}

function UnreadableLink({ error }: { error: LinkError }): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={<EmptyStateIcon icon={Link2Off} />}
          title="This pattern could not be read"
          message={describeLinkError(error)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Go back" onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
