export { FinanceScreen as default } from '@/features/finance/overview/finance-screen';
