import { memo, type ReactNode } from 'react';

import { createLibrarySettings, type LibraryPattern } from '@/domain/library';
import { ROW_THUMBNAIL_SIZE } from '@/ui/list-row';

import { PatternThumbnail } from './pattern-thumbnail';

export const LibraryThumbnail = memo(function LibraryThumbnail({
  pattern,
}: {
  pattern: LibraryPattern;
}): ReactNode {
  return (
    <PatternThumbnail
      notation={pattern.notation}
      settings={createLibrarySettings(pattern)}
      size={ROW_THUMBNAIL_SIZE}
    />
  );
});
