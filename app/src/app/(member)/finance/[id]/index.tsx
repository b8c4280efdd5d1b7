export { EntryScreen as default } from '@/features/finance/entries/entry-screen';
