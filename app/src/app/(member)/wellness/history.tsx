export { HistoryScreen as default } from '@/features/wellness/history-screen';
