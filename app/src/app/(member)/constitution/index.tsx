export { ConstitutionScreen as default } from '@/features/constitution/constitution-screen';
