export { NeedsUnlockLayout as default } from '@/shell/entry-layouts';
