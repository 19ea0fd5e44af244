export { AgentFormScreen as default } from '@/components/agents/form/AgentFormScreen';
