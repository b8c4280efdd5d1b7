export { ImportScreen as default } from '@/features/finance/import/import-screen';
