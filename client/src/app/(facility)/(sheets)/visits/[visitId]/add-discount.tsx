import { AddDiscountScreen } from '@/features/charges/screens/AddDiscountScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('override_charges', AddDiscountScreen);
