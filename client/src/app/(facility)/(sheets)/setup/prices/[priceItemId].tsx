import { EditPriceItemScreen } from '@/features/setup/screens/EditPriceItemScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', EditPriceItemScreen);
