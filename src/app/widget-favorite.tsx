export { WidgetFavoriteScreen as default } from '@/features/settings/widget-favorite-screen';
