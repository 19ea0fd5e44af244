export { CoinHistoryScreen as default } from '@/components/store/CoinHistoryScreen';
