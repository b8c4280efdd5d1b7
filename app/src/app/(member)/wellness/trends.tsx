export { GroupTrendsScreen as default } from '@/features/wellness/group-trends-screen';
