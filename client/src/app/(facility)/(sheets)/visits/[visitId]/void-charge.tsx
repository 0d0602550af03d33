import { VoidChargeScreen } from '@/features/charges/screens/VoidChargeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('override_charges', VoidChargeScreen);
