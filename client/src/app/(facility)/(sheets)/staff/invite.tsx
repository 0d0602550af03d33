import { withPermission } from '@/features/shell/components/withPermission';
import { InviteStaffScreen } from '@/features/staff/screens/InviteStaffScreen';

export default withPermission('manage_staff', InviteStaffScreen);
