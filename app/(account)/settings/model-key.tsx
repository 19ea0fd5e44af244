export { ModelKeyScreen as default } from '@/components/model-key/ModelKeyScreen';
