export { ExpenseFormScreen as default } from '@/features/finance/forms/expense-form-screen';
