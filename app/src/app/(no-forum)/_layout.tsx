export { NoForumLayout as default } from '@/shell/entry-layouts';
