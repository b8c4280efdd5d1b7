export { TimelineScreen as default } from '@/features/updates/timeline/timeline-screen';
