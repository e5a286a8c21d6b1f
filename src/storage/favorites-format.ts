import { FavoriteSchema } from '@/domain/favorites';

import { defineListFormat } from './stored-format';

export const FAVORITES_FORMAT = defineListFormat({ key: 'favorites', schema: FavoriteSchema });
