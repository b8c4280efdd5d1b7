export { BalanceScreen as default } from '@/features/finance/entries/balance-screen';
