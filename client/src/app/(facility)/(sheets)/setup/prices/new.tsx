import { AddPriceItemScreen } from '@/features/setup/screens/AddPriceItemScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', AddPriceItemScreen);
