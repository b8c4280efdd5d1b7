export { MemoryScreen as default } from '@/features/assistant/memory-screen';
