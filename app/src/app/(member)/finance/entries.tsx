export { AllEntriesScreen as default } from '@/features/finance/entries/all-entries-screen';
