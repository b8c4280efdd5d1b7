export { RotationScreen as default } from '@/features/meetings/roles/rotation-screen';
