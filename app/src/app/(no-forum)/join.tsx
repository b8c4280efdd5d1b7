export { JoinScreen as default } from '@/features/forum/join-screen';
