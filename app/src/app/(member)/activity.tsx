export { MyActivityScreen as default } from '@/features/audit/audit-screens';
