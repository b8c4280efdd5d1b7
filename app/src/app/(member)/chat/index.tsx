export { ChatIndexScreen as default } from '@/features/chat/chat-index-screen';
