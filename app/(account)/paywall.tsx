export { PaywallScreen as default } from '@/components/store/PaywallScreen';
