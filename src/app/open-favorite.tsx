export { OpenFavoriteScreen as default } from '@/features/widget-link/open-favorite-screen';
