import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLocked } from '@/state/purchase/use-is-locked';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';

import { AnimatedHeight } from './animated-height';
import type { Entry } from './entry';
import { EntryStatus } from './entry-status';
import { NotationChips } from './notation-chips';
import { NotationField } from './notation-field';
import type { EntryActions } from './use-entry-actions';
import type { NotationEditor } from './use-notation-editor';

/** Within the free limits, and short enough for one row at a width of 320 pt. */
const EXAMPLE_NOTATIONS = ['441', '531', '(4,2x)*'];

interface EntryFormProps {
  editor: NotationEditor;
  entry: Entry;
  actions: EntryActions;
}

export function EntryForm({ editor, entry, actions }: EntryFormProps): ReactNode {
  return (
    <View style={styles.form}>
      <NotationField
        editor={editor}
        errorRanges={entry.kind === 'invalid' ? entry.error.ranges : null}
        onChangeText={actions.changeText}
        onSubmit={entry.kind === 'empty' ? undefined : actions.openEntry}
      />
      <AnimatedHeight initialHeight={MIN_TOUCH_SIZE}>
        <EntryFeedback entry={entry} onSelectNotation={editor.setText} />
      </AnimatedHeight>
      <OpenButton entry={entry} onPress={actions.openEntry} />
    </View>
  );
}

interface EntryFeedbackProps {
  entry: Entry;
  onSelectNotation: (notation: string) => void;
}

function EntryFeedback({ entry, onSelectNotation }: EntryFeedbackProps): ReactNode {
  if (entry.kind === 'empty') {
    return <NotationChips notations={EXAMPLE_NOTATIONS} onSelect={onSelectNotation} />;
  }
  return (
    <View style={styles.feedback}>
      <EntryStatus entry={entry} />
      {entry.kind !== 'link' && entry.suggestions.length > 0 && (
        <NotationChips notations={entry.suggestions} onSelect={onSelectNotation} />
      )}
    </View>
  );
}

function OpenButton({ entry, onPress }: { entry: Entry; onPress: () => void }): ReactNode {
  const isLocked = useIsLocked(entry.kind === 'pattern' ? entry.siteswap : {});
  if (entry.kind === 'link') return <Button label="Open link" icon={Link} onPress={onPress} />;
  return (
    <Button
      label="Animate"
      icon={isLocked ? Lock : Play}
      isIconFilled={!isLocked}
      isDisabled={entry.kind === 'invalid'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.md },
  feedback: { gap: SPACING.sm },
});
