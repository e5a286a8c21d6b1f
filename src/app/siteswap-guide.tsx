export { SiteswapGuideScreen as default } from '@/features/learn/siteswap-guide-screen';
