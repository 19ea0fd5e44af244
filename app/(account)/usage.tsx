export { UsageScreen as default } from '@/components/usage/UsageScreen';
