import { MovePatientScreen } from '@/features/transfers/screens/MovePatientScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('approve_transfers', MovePatientScreen);
