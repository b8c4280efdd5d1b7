export { LeaveScreen as default } from '@/features/membership/leave-screen';
