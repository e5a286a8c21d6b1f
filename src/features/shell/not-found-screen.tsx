import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<EmptyStateIcon icon={Unlink} />}
          title="This link could not be opened"
          message="It may be incomplete. Try pasting the whole message into the field on Patterns."
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Go to Patterns" onPress={() => router.dismissTo('/')} />
      </ScreenFooter>
    </Screen>
  );
}
