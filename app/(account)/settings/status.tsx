export { OperatorStatusScreen as default } from '@/components/settings/OperatorStatusScreen';
