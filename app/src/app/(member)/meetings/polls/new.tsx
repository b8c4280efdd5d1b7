export { NewPollScreen as default } from '@/features/polls/new-poll-screen';
