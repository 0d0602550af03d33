import { PriceListScreen } from '@/features/setup/screens/PriceListScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', PriceListScreen);
