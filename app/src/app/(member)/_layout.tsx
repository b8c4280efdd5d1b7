export { MemberLayout as default } from '@/shell/member-layout';
export const unstable_settings = { anchor: '(tabs)' };
