export { SignedOutLayout as default } from '@/shell/entry-layouts';
