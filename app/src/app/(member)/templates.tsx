export { TemplatesScreen as default } from '@/features/meetings/templates/templates-screen';
