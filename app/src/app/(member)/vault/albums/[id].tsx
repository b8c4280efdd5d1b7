export { AlbumScreen as default } from '@/features/vault/album-screen';
