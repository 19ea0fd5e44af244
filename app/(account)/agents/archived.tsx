export { ArchivedAgentsScreen as default } from '@/components/agents/ArchivedAgentsScreen';
