import { EditOtCaseScreen } from '@/features/ot/screens/EditOtCaseScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_ot_cases', EditOtCaseScreen);
