export { InvitesScreen as default } from '@/features/forum/invites-screen';
