import { withPermission } from '@/features/shell/components/withPermission';
import { EditStaffScreen } from '@/features/staff/screens/EditStaffScreen';

export default withPermission('manage_staff', EditStaffScreen);
