export { VersionScreen as default } from '@/features/constitution/version-screen';
