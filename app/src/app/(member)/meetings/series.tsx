export { SeriesScreen as default } from '@/features/meetings/series/series-screen';
