export { PlanScreen as default } from '@/features/deep-dives/plan-screen';
