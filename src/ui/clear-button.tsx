import CircleX from 'lucide-react-native/icons/circle-x';
import type { ComponentProps, ReactNode } from 'react';

import { IconButton } from './icon-button';

type ClearButtonProps = Pick<ComponentProps<typeof IconButton>, 'label' | 'onPress' | 'style'>;

/** The button at the end of a text input that deletes its text. */
export function ClearButton(props: ClearButtonProps): ReactNode {
  return <IconButton variant="plain" icon={CircleX} color="textSecondary" {...props} />;
}
