export { EditConstitutionScreen as default } from '@/features/constitution/edit-screen';
