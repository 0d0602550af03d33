import { AddChargeScreen } from '@/features/charges/screens/AddChargeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('add_charges', AddChargeScreen);
