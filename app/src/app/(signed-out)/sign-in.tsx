export { PasswordSignInScreen as default } from '@/features/accounts/password-sign-in-screen';
