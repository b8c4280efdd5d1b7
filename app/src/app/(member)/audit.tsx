export { AuditTrailScreen as default } from '@/features/audit/audit-screens';
