export { CorrectExpenseScreen as default } from '@/features/finance/forms/correct-expense-screen';
