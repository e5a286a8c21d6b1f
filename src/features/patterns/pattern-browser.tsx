import { memo, type ReactNode, useState } from 'react';

import { SegmentedControl } from '@/ui/segmented-control';

import { LibraryContent } from './library/library-content';
import { RecentList } from './recents/recent-list';

const LIST_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'library', label: 'Library' },
] as const;

type ListName = (typeof LIST_OPTIONS)[number]['value'];

/** Memoized, so that a keystroke in the field renders no row. */
export const PatternBrowser = memo(function PatternBrowser(): ReactNode {
  const [listName, setListName] = useState<ListName>('recent');
  return (
    <>
      <SegmentedControl
        label="Pattern list"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
      />
      {listName === 'recent' ? <RecentList /> : <LibraryContent />}
    </>
  );
});
